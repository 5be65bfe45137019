import type { Pool } from 'pg';
import sharp from 'sharp';
import { ApiError } from '../errors.js';
import { findChanges } from './sync/pull.service.js';
import { runUserTransaction } from './sync/userTransaction.js';

const MAX_INPUT_PIXELS = 25_000_000;
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 80;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function throwUnreadablePhoto(cause?: unknown): never {
  throw new ApiError('validation_failed', 'photo: must be a complete JPEG image', {
    field: 'photo',
    cause,
  });
}

/** Returns `upload` upright, at most MAX_SIDE_PIXELS on each side and without metadata. */
export async function reencodePhoto(upload: Buffer): Promise<Buffer> {
  // sharp selects its decoder by signature, so no other format's decoder receives an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throwUnreadablePhoto();

  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadablePhoto);
  if (width * height > MAX_INPUT_PIXELS) {
    const message = `photo: ${width} x ${height} exceeds ${MAX_INPUT_PIXELS} pixels`;
    throw new ApiError('payload_too_large', message, { field: 'photo' });
  }

  return sharp(upload)
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwUnreadablePhoto);
}

/** Stores or replaces a photo. The meal need not exist yet, but must not be deleted. */
export async function storePhoto(
  pool: Pool,
  userId: string,
  mealId: string,
  jpeg: Buffer,
): Promise<void> {
  await runUserTransaction(pool, userId, async (client) => {
    const [meal] = await findChanges(client, userId, [{ type: 'meal', id: mealId }]);
    if (meal?.data === null) throw new ApiError('meal_deleted', `meal ${mealId} is deleted`);

    await client.query(
      `INSERT INTO meal_photos (user_id, meal_id, jpeg) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, meal_id) DO UPDATE SET jpeg = excluded.jpeg`,
      [userId, mealId, jpeg],
    );
  });
}

export async function findPhoto(
  pool: Pool,
  userId: string,
  mealId: string,
): Promise<Buffer | null> {
  const { rows } = await pool.query<{ jpeg: Buffer }>(
    'SELECT jpeg FROM meal_photos WHERE user_id = $1 AND meal_id = $2',
    [userId, mealId],
  );
  return rows[0]?.jpeg ?? null;
}
