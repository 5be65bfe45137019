import { getErrorCode } from '@/api/client';
import { uploadMealPhoto } from '@/api/generated/sdk.gen';
import type { ErrorCode } from '@/api/generated/types.gen';
import { getDependencies } from '@/platform/dependencies';
import { useMealQueueStore } from '@/stores/mealQueue.store';
import { useDeviceAccountStore, useSessionStore } from '@/stores/session.store';

const UPLOAD_TIMEOUT_MS = 60_000;
/** Repeating the upload would give the same answer and block the photos behind it. */
const PERMANENT_ERROR_CODES: (ErrorCode | null)[] = [
  'meal_deleted',
  'payload_too_large',
  'validation_failed',
];

export interface PhotoSource {
  uri: string;
  /** Present when the photo comes from the server. */
  headers?: Record<string, string>;
}

export function getAccountId(): string {
  const { account } = useDeviceAccountStore.getState();
  if (!account) throw new Error('no account is open');
  return account.id;
}

function findLocalPhotoUri(mealId: string): Promise<string | null> {
  return getDependencies().photoStore.findPhotoUri({ accountId: getAccountId(), mealId });
}

/** Prefers the phone's own copy of the photo to the server's. Returns null when signed out. */
export async function loadPhotoSource(mealId: string): Promise<PhotoSource | null> {
  const { token } = useSessionStore.getState();
  if (token === null) return null;

  const uri = await findLocalPhotoUri(mealId);
  if (uri !== null) return { uri };
  return {
    uri: `${getDependencies().apiUrl}/meals/${mealId}/photo`,
    headers: { Authorization: `Bearer ${token}` },
  };
}

export function recordCachedPhoto(mealId: string): void {
  const { cachedPhotoIds } = useMealQueueStore.getState();
  if (cachedPhotoIds.includes(mealId)) return;
  useMealQueueStore.setState({ cachedPhotoIds: [...cachedPhotoIds, mealId] });
}

/** Does nothing when the photo of `mealId` needs no upload. */
export async function uploadPhoto(mealId: string, signal: AbortSignal): Promise<void> {
  const { localPhotos } = useMealQueueStore.getState();
  if (!localPhotos.some((photo) => photo.mealId === mealId && photo.needsUpload)) return;

  const uri = await findLocalPhotoUri(mealId);
  if (uri !== null) await sendPhoto(mealId, uri, signal);
  if (signal.aborted) return;
  useMealQueueStore.setState((state) => ({
    localPhotos: state.localPhotos.map((photo) =>
      photo.mealId === mealId ? { mealId, needsUpload: false } : photo,
    ),
  }));
}

async function sendPhoto(mealId: string, uri: string, signal: AbortSignal): Promise<void> {
  const photo = await getDependencies().photoStore.createUploadPart(uri);
  const formData = new FormData();
  formData.append('photo', photo);
  try {
    await uploadMealPhoto({
      path: { id: mealId },
      body: { photo },
      // The generated serializer would turn React Native's `{ uri }` part into JSON.
      bodySerializer: () => formData,
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
    });
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) throw error;
  }
}
