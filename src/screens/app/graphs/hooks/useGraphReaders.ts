import type { GraphReaders } from '@/services/graphs/graphData';
import { useRecords } from '@/stores/record.store';

export function useGraphReaders(): GraphReaders {
  return {
    profile: useRecords('profile'),
    bpReading: useRecords('bpReading'),
    meal: useRecords('meal'),
    weightEntry: useRecords('weightEntry'),
    stepDay: useRecords('stepDay'),
  };
}
