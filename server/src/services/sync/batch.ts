import type { z } from 'zod';
import {
  ChangeSchema,
  RecordKeySchema,
  type Change,
  type RecordKey,
} from '../../schemas/sync.schema.js';

interface FieldError {
  field: string;
  message: string;
}

export interface InvalidItem extends FieldError {
  index: number;
  /** Undefined when the item's type or id is invalid. */
  key: RecordKey | undefined;
}

interface Batch {
  /** The latest valid change of each record. */
  changes: Change[];
  invalidItems: InvalidItem[];
}

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

/** Every plain union in a change is `[value, null]`, so its first branch names the real field. */
function getFirstError([issue]: z.core.$ZodIssue[], parentPath: PropertyKey[] = []): FieldError {
  if (!issue) throw new Error('issues must not be empty');
  const path = [...parentPath, ...issue.path];
  const branchIssues = issue.code === 'invalid_union' ? issue.errors[0] : undefined;
  if (branchIssues) return getFirstError(branchIssues, path);
  return { field: path.join('.') || 'change', message: issue.message };
}

/** Returns the id on which all phones must agree, or null when any id is valid. */
function getNaturalKey({ type, data }: Change): string | null {
  if (type === 'profile') return 'profile';
  if (type === 'stepDay' && data) return data.date;
  if (type === 'medicationSchedule' && data) return `${data.medicationId}_${data.effectiveDate}`;
  if (type === 'doseLog' && data && data.timing !== 'asNeeded') {
    return `${data.medicationId}_${data.date}_${data.timing}`;
  }
  return null;
}

function parseChange(item: unknown): { change: Change } | { error: FieldError } {
  const result = ChangeSchema.safeParse(item);
  if (!result.success) return { error: getFirstError(result.error.issues) };

  const naturalKey = getNaturalKey(result.data);
  if (naturalKey !== null && result.data.id !== naturalKey) {
    return { error: { field: 'id', message: `must be ${naturalKey}` } };
  }
  return { change: result.data };
}

/** Validates each item. Of a repeated record, the latest version is kept, or the first on a tie. */
export function parseBatch(items: unknown[]): Batch {
  const changesByKey = new Map<string, Change>();
  const invalidItems: InvalidItem[] = [];

  for (const [index, item] of items.entries()) {
    const result = parseChange(item);
    if ('error' in result) {
      invalidItems.push({ index, key: RecordKeySchema.safeParse(item).data, ...result.error });
      continue;
    }
    const key = formatRecordKey(result.change);
    const previous = changesByKey.get(key);
    if (!previous || Date.parse(result.change.updatedAt) > Date.parse(previous.updatedAt)) {
      changesByKey.set(key, result.change);
    }
  }

  return { changes: [...changesByKey.values()], invalidItems };
}
