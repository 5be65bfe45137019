import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhoto, recoverPickedPhoto } from './photoPicker';

jest.mock('expo-image-picker');

it('returns null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toBeNull();
});

it('recovers the URI of a pending result', async () => {
  const assets = [{ uri: 'file:///cache/picked.jpg', width: 4032, height: 3024 }];
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

  expect(await recoverPickedPhoto()).toBe('file:///cache/picked.jpg');
});

it.each([null, { code: 'ERR_FAILED_TO_READ', message: 'failed' }])(
  'recovers nothing from the pending result %j',
  async (result) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await recoverPickedPhoto()).toBeNull();
  },
);
