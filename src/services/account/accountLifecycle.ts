import { openAccountFiles } from '@/stores/accountFiles';
import { loadAccountStores } from '@/stores/persistedStore';
import { loadDatabase } from '@/stores/record.store';
import { startHealthImport } from '../health/healthImport.service';
import { startMealQueue } from '../meals/mealQueue.service';
import { startReminders } from '../reminders/reminder.service';
import { startSync } from '../sync/sync.service';

let stopFunctions: (() => void)[] = [];

/** Stops the services of the open account, if any, and unloads its data from memory. */
export function closeAccount(): void {
  for (const stopService of stopFunctions) stopService();
  stopFunctions = [];
  loadDatabase(null);
  loadAccountStores(null);
}

/** Loads the data of an account and starts the services that work on it. */
export function openAccount(accountId: string): void {
  closeAccount();
  const openStorage = openAccountFiles(accountId);
  loadDatabase(openStorage);
  loadAccountStores(openStorage('state'));
  for (const startService of [startSync, startReminders, startMealQueue, startHealthImport]) {
    stopFunctions.push(startService());
  }
}
