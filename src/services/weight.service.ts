import { getUtcOffsetMinutes } from '@/domain/localTime';
import { generateId } from '@/platform/ids';
import { saveRecords } from '@/stores/record.store';

export function addWeight(kg: number, measuredAt: Date): void {
  saveRecords('weightEntry', [
    {
      id: generateId(),
      measuredAt: measuredAt.toISOString(),
      utcOffsetMinutes: getUtcOffsetMinutes(measuredAt),
      kg,
      source: 'manual',
      sourceName: null,
      externalId: null,
      hidden: false,
    },
  ]);
}
