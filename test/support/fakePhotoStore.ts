import type { PhotoKey, PhotoStore } from '@/platform/photos/photoStore';

export class FakePhotoStore implements PhotoStore {
  readonly clearImageCaches = jest.fn(async () => {});
  private readonly urisByAccount = new Map<string, Map<string, string>>();

  async storePhoto({ accountId, mealId }: PhotoKey, sourceUri: string) {
    const uris = this.urisByAccount.get(accountId) ?? new Map<string, string>();
    this.urisByAccount.set(accountId, uris.set(mealId, sourceUri));
  }

  async findPhotoUri({ accountId, mealId }: PhotoKey) {
    return this.urisByAccount.get(accountId)?.get(mealId) ?? null;
  }

  async createUploadPart(photoUri: string) {
    return new Blob([photoUri]);
  }

  async listMealIds(accountId: string) {
    return [...(this.urisByAccount.get(accountId)?.keys() ?? [])];
  }

  async deletePhoto({ accountId, mealId }: PhotoKey) {
    this.urisByAccount.get(accountId)?.delete(mealId);
  }

  async deleteAccountPhotos(accountId: string) {
    this.urisByAccount.delete(accountId);
  }
}
