export interface PhotoKey {
  accountId: string;
  mealId: string;
}

/** The phone's own copies of meal photos, kept apart per account. */
export interface PhotoStore {
  /** Stores a shrunk copy, without metadata, of the camera's or the picker's file. */
  storePhoto(key: PhotoKey, sourceUri: string): Promise<void>;
  /** The URI is valid until the app restarts. */
  findPhotoUri(key: PhotoKey): Promise<string | null>;
  /** Returns the JPEG at `photoUri` in the form that this platform's `FormData` accepts. */
  createUploadPart(photoUri: string): Promise<Blob>;
  listMealIds(accountId: string): Promise<string[]>;
  deletePhoto(key: PhotoKey): Promise<void>;
  deleteAccountPhotos(accountId: string): Promise<void>;
  /** Erases every image that was cached for display, for all accounts. */
  clearImageCaches(): Promise<void>;
}
