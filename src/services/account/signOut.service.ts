import { noop } from 'es-toolkit/function';
import { deleteAccount as deleteServerAccount, revokeSession } from '@/api/generated/sdk.gen';
import { reportError } from '@/platform/dependencies';
import { useDeviceAccountStore, useSessionStore } from '@/stores/session.store';
import { useSyncStore } from '@/stores/sync.store';
import { countUnsyncedMeals } from '../meals/mealQueue.service';
import { eraseSignedOutAccount } from './accountCleanup';
import { closeAccount } from './accountLifecycle';

interface UnsyncedCounts {
  recordCount: number;
  /** Unsaved meals, and saved meals whose photo is not uploaded. */
  mealCount: number;
}

/** Counts what exists only on this phone, and so is lost by a sign-out. */
export function countUnsyncedData(): UnsyncedCounts {
  const { pendingCount, rejectedChanges } = useSyncStore.getState();
  return { recordCount: pendingCount + rejectedChanges.length, mealCount: countUnsyncedMeals() };
}

/** The first write commits the sign-out. If a later step fails, the next launch completes it. */
async function removeAccountFromPhone(): Promise<void> {
  const { account } = useDeviceAccountStore.getState();
  if (!account) return;
  try {
    useDeviceAccountStore.setState({ account: null, accountIdToErase: account.id });
    useSessionStore.setState({ token: null, startupFailure: null });
    closeAccount();
    await eraseSignedOutAccount();
  } catch (error) {
    reportError(error);
  }
}

/** Erases the account from this phone without waiting for the network. Never rejects. */
export async function signOut(): Promise<void> {
  const { token } = useSessionStore.getState();
  // If the request fails, the session expires unused: the only copy of its token is erased.
  if (token) revokeSession({ auth: token }).catch(noop);
  await removeAccountFromPhone();
}

/** Rejects, and erases nothing on the phone, unless the server confirms the deletion. */
export async function deleteAccount(): Promise<void> {
  await deleteServerAccount();
  await removeAccountFromPhone();
}
