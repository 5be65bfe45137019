import type { Account } from '@/api/generated/types.gen';
import { getDependencies, reportError } from '@/platform/dependencies';
import { NewerStorageError } from '@/stores/accountFiles';
import { loadDeviceStores } from '@/stores/persistedStore';
import { useDeviceAccountStore, useSessionStore } from '@/stores/session.store';
import { clearSharedResources, eraseSignedOutAccount } from './accountCleanup';
import { closeAccount, openAccount } from './accountLifecycle';
import { deleteStoredToken, readStoredToken, writeStoredToken } from './storedToken';

/**
 * Opens the stored account without the network. The iOS keychain survives a reinstall, so a token
 * counts only together with the account in device storage, which does not.
 */
export function restoreSession(): void {
  try {
    loadDeviceStores(getDependencies().openStorage('device'));
    const { account } = useDeviceAccountStore.getState();
    const token = account && readStoredToken();
    if (account) openAccount(account.id);
    else eraseSignedOutAccount().catch(reportError);
    useSessionStore.setState({ token, startupFailure: null });
  } catch (error) {
    reportError(error);
    useSessionStore.setState({
      token: null,
      startupFailure: error instanceof NewerStorageError ? 'newerStorage' : 'unreadableStorage',
    });
    closeAccount();
  }
}

/** Closes the account that a 401 left open. Its records stay for its next sign-in. */
async function leaveExpiredAccount(expiredAccount: Account, nextAccount: Account): Promise<void> {
  closeAccount();
  await clearSharedResources();
  // An email address gets a new account id only after its account was deleted.
  const wasDeleted = expiredAccount.email === nextAccount.email;
  useDeviceAccountStore.setState({
    account: null,
    accountIdToErase: wasDeleted ? expiredAccount.id : null,
  });
}

/** The order of the writes means that an interruption never pairs `token` with another account. */
export async function startSession(account: Account, token: string): Promise<void> {
  const expiredAccount = useDeviceAccountStore.getState().account;
  try {
    if (expiredAccount && expiredAccount.id !== account.id) {
      await leaveExpiredAccount(expiredAccount, account);
    }
    await eraseSignedOutAccount();
    writeStoredToken(token);
    useDeviceAccountStore.setState({ account });
  } finally {
    restoreSession();
  }
}

/** Handles a 401: returns to Welcome, and keeps the account's records, outbox and reminders. */
export function expireSession(): void {
  useSessionStore.setState({ token: null });
  deleteStoredToken().catch(reportError);
}
