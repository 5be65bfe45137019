import { isAxiosError } from 'axios';
import { client } from './generated/client.gen';
import type { ErrorCode } from './generated/types.gen';
import { zErrorResponse } from './generated/zod.gen';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
}

/** Returns the server's error code, or null when `error` is not an answer from the server. */
export function getErrorCode(error: unknown): ErrorCode | null {
  if (!isAxiosError(error)) return null;
  return zErrorResponse.safeParse(error.response?.data).data?.error.code ?? null;
}

/** Configures the axios client that the generated functions in `sdk.gen.ts` use. */
export function configureApiClient({ apiUrl, getToken, onUnauthorized }: ApiClientOptions): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => getToken() ?? undefined,
  });
  client.instance.interceptors.response.clear();
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    // A late 401 for an earlier token says nothing about the current one.
    const isCurrentTokenRefused =
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.get('Authorization') === `Bearer ${getToken()}`;
    if (isCurrentTokenRefused) onUnauthorized();
    throw error;
  });
}
