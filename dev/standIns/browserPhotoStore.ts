import type { PhotoStore } from '@/platform/photos/photoStore';
import { shrinkPhoto } from '@/platform/photos/shrinkPhoto';

/** Keeps photos in the Cache API, one cache per account: they would not fit in localStorage. */
export const browserPhotoStore: PhotoStore = {
  async storePhoto({ accountId, mealId }, sourceUri) {
    const response = await fetch(await shrinkPhoto(sourceUri));
    const cache = await caches.open(accountId);
    await cache.put(`/${mealId}`, new Response(await response.blob()));
  },

  async findPhotoUri({ accountId, mealId }) {
    const response = await caches.match(`/${mealId}`, { cacheName: accountId });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async createUploadPart(photoUri) {
    return (await fetch(photoUri)).blob();
  },

  async listMealIds(accountId) {
    const requests = await (await caches.open(accountId)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async deletePhoto({ accountId, mealId }) {
    await (await caches.open(accountId)).delete(`/${mealId}`);
  },

  async deleteAccountPhotos(accountId) {
    await caches.delete(accountId);
  },

  // A page cannot clear the browser's HTTP cache.
  clearImageCaches: () => Promise.resolve(),
};
