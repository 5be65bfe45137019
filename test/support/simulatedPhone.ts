import { syncDatabase } from '@/services/sync/syncDatabase';
import { LocalDatabase } from '@/stores/database/localDatabase';
import { RecordReader } from '@/stores/database/recordReader';
import type { InMemorySyncStore } from './inMemorySyncStore';
import { createMemoryStorage } from './memoryStorage';

class ProcessKilledError extends Error {}

/** A local database whose process can be killed between any two storage writes. */
export class SimulatedPhone {
  private remainingWriteCount = Infinity;
  private readonly storage = createMemoryStorage(() => {
    if (this.remainingWriteCount-- <= 0) throw new ProcessKilledError();
  });
  database = this.openDatabase();

  listReadings() {
    return new RecordReader('bpReading', this.database.tables).listAll();
  }

  /** Runs `task`, and restarts if it exceeds `maxWriteCount`. The first restart can be killed too. */
  async runWithWriteLimit(maxWriteCount: number, task: () => unknown) {
    const restartProcess = () => (this.database = this.openDatabase());
    if (await this.tryTask(maxWriteCount, task)) return;
    if (await this.tryTask(maxWriteCount, restartProcess)) return;
    restartProcess();
  }

  syncWithServer(server: InMemorySyncStore) {
    return syncDatabase(this.database, {
      pushChanges: async (changes) => server.pushChanges(changes),
      pullPage: async (since) => server.pullPage(since),
    });
  }

  private openDatabase() {
    return new LocalDatabase(this.storage.openStorage, () => {});
  }

  private async tryTask(maxWriteCount: number, task: () => unknown) {
    this.remainingWriteCount = maxWriteCount;
    try {
      await task();
      return true;
    } catch (error) {
      if (error instanceof ProcessKilledError) return false;
      throw error;
    } finally {
      this.remainingWriteCount = Infinity;
    }
  }
}
