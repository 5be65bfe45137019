import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoKey, PhotoStore } from './photoStore';
import { shrinkPhoto } from './shrinkPhoto';

const FILE_EXTENSION = '.jpg';

/** Resolved on each use: an iOS update changes the absolute path. */
function getAccountDirectory(accountId: string): Directory {
  return new Directory(Paths.document, 'mealPhotos', accountId);
}

function getPhotoFile({ accountId, mealId }: PhotoKey): File {
  return new File(getAccountDirectory(accountId), mealId + FILE_EXTENSION);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativePhotoStore: PhotoStore = {
  async storePhoto(key, sourceUri) {
    const shrunkFile = new File(await shrinkPhoto(sourceUri));
    getAccountDirectory(key.accountId).create({ intermediates: true, idempotent: true });
    await shrunkFile.move(getPhotoFile(key));
    // The camera and the picker leave a full-size copy, with its EXIF data, in the app's cache.
    if (sourceUri.startsWith(Paths.cache.uri)) deleteIfExists(new File(sourceUri));
  },

  findPhotoUri(key) {
    const file = getPhotoFile(key);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  createUploadPart(photoUri) {
    // React Native's `FormData` takes this descriptor where the DOM's takes a `Blob`.
    const part: object = { uri: photoUri, name: 'photo.jpg', type: 'image/jpeg' };
    return Promise.resolve(part as Blob);
  },

  listMealIds(accountId) {
    const directory = getAccountDirectory(accountId);
    const entries = directory.exists ? directory.list() : [];
    return Promise.resolve(entries.map(({ name }) => name.replace(FILE_EXTENSION, '')));
  },

  deletePhoto: (key) => Promise.resolve(deleteIfExists(getPhotoFile(key))),

  deleteAccountPhotos: (accountId) =>
    Promise.resolve(deleteIfExists(getAccountDirectory(accountId))),

  async clearImageCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
