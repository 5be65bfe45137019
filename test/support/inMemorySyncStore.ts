import { randomUUID } from 'node:crypto';
import type { Change, PullPage, PushResult } from '@/api/generated/types.gen';
import { zChange } from '@/api/generated/zod.gen';
import { serializeRecordKey } from '@/stores/database/changes';

function findInvalidField(change: Change) {
  const schema = zChange.options.find((option) => option.shape.type.safeParse(change.type).success);
  if (!schema) return 'type';
  const issue = schema.safeParse(change).error?.issues[0];
  if (issue) return issue.path.join('.');
  const isInverted =
    change.type === 'bpReading' && change.data && change.data.systolic <= change.data.diastolic;
  return isInverted ? 'data.systolic' : null;
}

/** The server's sync rules for one account. */
export class InMemorySyncStore {
  syncGeneration: string = randomUUID();
  private revision = 0;
  private readonly rows = new Map<string, { change: Change; revision: number }>();

  constructor(private readonly pageSize = 1000) {}

  listChanges() {
    return [...this.rows.values()].map(({ change }) => change);
  }

  pushChanges(changes: Change[]): PushResult {
    const result: PushResult = {
      syncGeneration: this.syncGeneration,
      rejected: [],
      superseded: [],
    };
    changes.forEach((change, index) => {
      const key = serializeRecordKey(change);
      const stored = this.rows.get(key)?.change ?? null;
      const field = findInvalidField(change);
      if (field) result.rejected.push({ index, field, message: `${field} is invalid`, stored });
      else if (stored && stored.updatedAt >= change.updatedAt) result.superseded.push(stored);
      else this.rows.set(key, { change, revision: ++this.revision });
    });
    return result;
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
