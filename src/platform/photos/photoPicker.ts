import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** Returns the URI of the chosen photo, or null on cancel. The system picker needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

/** Returns the photo that was chosen after Android destroyed the activity behind the picker. */
export async function recoverPickedPhoto(): Promise<string | null> {
  const result = await getPendingResultAsync();
  if (!result || !('assets' in result)) return null;
  return result.assets?.[0]?.uri ?? null;
}
