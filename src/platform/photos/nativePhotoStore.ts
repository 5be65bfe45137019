import type { PhotoStore } from './photoStore';

export const nativePhotoStore: PhotoStore = {};
