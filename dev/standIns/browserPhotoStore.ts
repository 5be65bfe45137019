export const browserPhotoStore = {};
