import { getDependencies } from '@/platform/dependencies';
import { eraseAccountFiles } from '@/stores/accountFiles';
import { useDeviceAccountStore } from '@/stores/session.store';
import { cancelAllReminders } from '../reminders/reminder.service';
import { createSerialTask } from '../serialTask';
import { deleteStoredToken } from './storedToken';

/** Removes what a closed account left outside its own files, where the next one could see it. */
export async function clearSharedResources(): Promise<void> {
  const { fileSharer, photoStore } = getDependencies();
  fileSharer.deleteSharedFiles();
  await Promise.all([cancelAllReminders(), photoStore.clearImageCaches()]);
}

/** Erases the account in `accountIdToErase`, if any. Safe to interrupt and repeat. */
export const eraseSignedOutAccount = createSerialTask(async (): Promise<void> => {
  const { accountIdToErase } = useDeviceAccountStore.getState();
  if (accountIdToErase === null) return;
  await deleteStoredToken();
  eraseAccountFiles(accountIdToErase);
  await getDependencies().photoStore.deleteAccountPhotos(accountIdToErase);
  await clearSharedResources();
  useDeviceAccountStore.setState({ accountIdToErase: null });
});
