import { chunk } from 'es-toolkit/array';
import type { LocalDatabase } from '@/stores/database/localDatabase';
import type { SyncTransport } from './syncTransport';

const PUSH_BATCH_SIZE = 200;

async function pushOutbox(database: LocalDatabase, transport: SyncTransport): Promise<void> {
  const { outbox } = database;
  const pendingChanges = outbox
    .listEntries()
    .filter(({ rejection }) => rejection === null)
    .map(({ change }) => change);

  for (const batch of chunk(pendingChanges, PUSH_BATCH_SIZE)) {
    const { syncGeneration, rejected, superseded } = await transport.pushChanges(batch);
    // The server can be restored from a backup between this push and the first pull.
    if (database.readSyncPosition().syncGeneration === null) {
      database.writeSyncPosition({ syncGeneration, cursor: 0 });
    }
    database.mergeServerChanges(superseded);
    batch.forEach((change, index) => {
      const rejection = rejected.find((item) => item.index === index);
      if (rejection) outbox.rejectChange(change, rejection);
      else outbox.acknowledgeChange(change);
    });
  }
}

/** The server was restored from a backup and may lack records that it once acknowledged. */
function requeueAllRecords(database: LocalDatabase, syncGeneration: string): void {
  for (const change of database.tables.listAllChanges()) database.outbox.enqueueChange(change);
  database.writeSyncPosition({ syncGeneration, cursor: 0 });
}

/** Pushes the outbox, then pulls every page. Safe to interrupt and repeat at any point. */
export async function syncDatabase(
  database: LocalDatabase,
  transport: SyncTransport,
  onProgress?: (progress: number) => void,
): Promise<void> {
  await pushOutbox(database, transport);

  let hasMore = true;
  while (hasMore) {
    const position = database.readSyncPosition();
    const page = await transport.pullPage(position.cursor);
    if (position.syncGeneration !== null && position.syncGeneration !== page.syncGeneration) {
      requeueAllRecords(database, page.syncGeneration);
      return syncDatabase(database, transport, onProgress);
    }
    database.mergeServerChanges(page.changes);
    database.writeSyncPosition({ syncGeneration: page.syncGeneration, cursor: page.cursor });
    hasMore = page.hasMore;
    onProgress?.(hasMore ? page.cursor / page.latestCursor : 1);
  }
}
