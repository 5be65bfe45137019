import { useState } from 'react';
import { generateId } from '@/platform/ids';

/** Returns one id for the life of a form, so that repeating a failed save adds no second record. */
export function useRecordId(existingId: string | null): string {
  const [newId] = useState(generateId);
  return existingId ?? newId;
}
