import { File, Paths } from 'expo-file-system';
import { nativePhotoStore } from './nativePhotoStore';
import { shrinkPhoto } from './shrinkPhoto';

jest.mock('./shrinkPhoto');

function writeCacheFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return file;
}

async function storeCameraPhoto(accountId: string, mealId: string) {
  const cameraFile = writeCacheFile('camera.jpg');
  jest.mocked(shrinkPhoto).mockResolvedValue(writeCacheFile('shrunk.jpg').uri);
  await nativePhotoStore.storePhoto({ accountId, mealId }, cameraFile.uri);
  return cameraFile;
}

afterEach(() => Promise.all(['first', 'second'].map(nativePhotoStore.deleteAccountPhotos)));

it('stores the shrunk photo in the document directory', async () => {
  await storeCameraPhoto('first', 'lunch');

  const uri = await nativePhotoStore.findPhotoUri({ accountId: 'first', mealId: 'lunch' });

  expect(uri).toContain(Paths.document.uri);
  expect(new File(String(uri)).textSync()).toBe('shrunk.jpg');
});

it("deletes the camera's full-size copy", async () => {
  const cameraFile = await storeCameraPhoto('first', 'lunch');

  expect(cameraFile.exists).toBe(false);
});

it('finds no photo after its deletion', async () => {
  const key = { accountId: 'first', mealId: 'lunch' };
  await storeCameraPhoto(key.accountId, key.mealId);

  await nativePhotoStore.deletePhoto(key);

  expect(await nativePhotoStore.findPhotoUri(key)).toBeNull();
});

it('deletes the photos of one account only', async () => {
  await storeCameraPhoto('first', 'lunch');
  await storeCameraPhoto('second', 'dinner');

  await nativePhotoStore.deleteAccountPhotos('first');

  expect(await nativePhotoStore.listMealIds('first')).toEqual([]);
  expect(await nativePhotoStore.listMealIds('second')).toEqual(['dinner']);
});
