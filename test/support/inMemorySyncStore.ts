import { randomUUID } from 'node:crypto';
import { flattenObject } from 'es-toolkit/object';
import type { Change, PullPage, PushResult, Rejection } from '@/api/generated/types.gen';
import { zChange } from '@/api/generated/zod.gen';
import { serializeRecordKey } from '@/stores/database/changes';

const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

/** Checks the generated schema, then the server's main rules that OpenAPI cannot express. */
function findInvalidField(change: Change, maxTimestamp: number) {
  const schema = zChange.options.find((option) => option.shape.type.safeParse(change.type).success);
  if (!schema) return 'type';
  const issue = schema.safeParse(change).error?.issues[0];
  if (issue) return issue.path.join('.');

  const { type, data } = change;
  if (type === 'bpReading' && data && data.systolic <= data.diastolic) return 'data.systolic';
  return Object.entries(flattenObject(change)).find(
    ([field, value]) =>
      String(value).includes('\0') || (field.endsWith('At') && Date.parse(value) > maxTimestamp),
  )?.[0];
}

/** The server's sync rules for one account. */
export class InMemorySyncStore {
  syncGeneration: string = randomUUID();
  /** Set it to have instants more than 24 hours later rejected. */
  serverTimestamp = Infinity;
  private revision = 0;
  private rows = new Map<string, { change: Change; revision: number }>();

  constructor(private readonly pageSize = 1000) {}

  listChanges() {
    return [...this.rows.values()].map(({ change }) => change);
  }

  /** Returns the function that restores the backup. */
  createBackup() {
    const { revision } = this;
    const rows = [...this.rows];
    return () => {
      this.revision = revision;
      this.rows = new Map(rows);
      this.syncGeneration = randomUUID();
    };
  }

  pushChanges(changes: Change[]): PushResult {
    const rejected: Rejection[] = [];
    const latestChanges = new Map<string, Change>();
    changes.forEach((change, index) => {
      const key = serializeRecordKey(change);
      const field = findInvalidField(change, this.serverTimestamp + MAX_CLOCK_SKEW_MS);
      if (field) {
        const stored = this.rows.get(key)?.change ?? null;
        rejected.push({ index, field, message: `${field} is invalid`, stored });
      } else if (change.updatedAt > (latestChanges.get(key)?.updatedAt ?? '')) {
        latestChanges.set(key, change);
      }
    });

    const superseded: Change[] = [];
    for (const [key, change] of latestChanges) {
      const stored = this.rows.get(key)?.change;
      if (stored && stored.updatedAt >= change.updatedAt) superseded.push(stored);
      else this.rows.set(key, { change, revision: ++this.revision });
    }
    return { syncGeneration: this.syncGeneration, rejected, superseded };
  }

  pullPage(since: number): PullPage {
    const rows = [...this.rows.values()]
      .filter(({ revision }) => revision > since)
      .sort((a, b) => a.revision - b.revision);
    const hasMore = rows.length > this.pageSize;
    return {
      syncGeneration: this.syncGeneration,
      changes: rows.slice(0, this.pageSize).map(({ change }) => change),
      cursor: hasMore ? rows[this.pageSize - 1].revision : this.revision,
      latestCursor: this.revision,
      hasMore,
    };
  }
}
