import type { Account } from '@/api/generated/types.gen';
import { getDependencies, reportError } from '@/platform/dependencies';
import { loadDeviceStores } from '@/stores/persistedStore';
import { useDeviceAccountStore, useSessionStore } from '@/stores/session.store';
import { openAccount } from './accountLifecycle';

const TOKEN_SECRET_NAME = 'sessionToken';

/**
 * Opens the stored account without the network. The iOS keychain survives a reinstall, so a token
 * counts only together with the account in device storage, which does not.
 */
export function restoreSession(): void {
  const { openStorage, secretStore } = getDependencies();
  try {
    loadDeviceStores(openStorage('device'));
    const { account } = useDeviceAccountStore.getState();
    const token = account && secretStore.getSecret(TOKEN_SECRET_NAME);
    if (account) openAccount(account.id);
    useSessionStore.setState({ token, hasStartupFailed: false });
  } catch (error) {
    reportError(error);
    useSessionStore.setState({ hasStartupFailed: true });
  }
}

export function startSession(account: Account, token: string): void {
  // Clearing the account first means that an interrupted switch never pairs it with this token.
  useDeviceAccountStore.setState({ account: null });
  getDependencies().secretStore.setSecret(TOKEN_SECRET_NAME, token);
  useDeviceAccountStore.setState({ account });
  restoreSession();
}

/** Handles a 401: returns to Welcome, and keeps the account's records, outbox and reminders. */
export function expireSession(): void {
  useSessionStore.setState({ token: null });
  getDependencies().secretStore.deleteSecret(TOKEN_SECRET_NAME).catch(reportError);
}
