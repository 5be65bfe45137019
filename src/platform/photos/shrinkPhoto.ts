import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a temporary JPEG. Re-encoding drops the EXIF data of `sourceUri`. */
export async function shrinkPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Only the decoded image has its upright size; the reported size can ignore the orientation.
  let image = await context.renderAsync();
  const { width, height } = image;

  // `resize` would also enlarge a small image.
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    image.release();
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    image = await context.renderAsync();
  }
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
