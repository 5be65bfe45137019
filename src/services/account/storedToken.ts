import { getDependencies } from '@/platform/dependencies';

const SECRET_NAME = 'sessionToken';

export function readStoredToken(): string | null {
  return getDependencies().secretStore.getSecret(SECRET_NAME);
}

export function writeStoredToken(token: string): void {
  getDependencies().secretStore.setSecret(SECRET_NAME, token);
}

export function deleteStoredToken(): Promise<void> {
  return getDependencies().secretStore.deleteSecret(SECRET_NAME);
}
