import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { zTiming } from '@/api/generated/zod.gen';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { Prescription } from '@/domain/schedules';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { MedicationSummary } from './MedicationSummary';

function getFirstTimingIndex({ schedule }: Prescription): number {
  return zTiming.options.findIndex((timing) => schedule.timings.includes(timing));
}

/** One card for each medication, in the order of the day. */
export function MedicationList({
  prescriptions,
}: {
  prescriptions: Prescription[];
}): ReactElement[] {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return sortBy(prescriptions, [getFirstTimingIndex]).map(({ medication, schedule }) => (
    <PressableCard
      key={medication.id}
      onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
      className="flex-row items-center"
    >
      <MedicationSummary medication={medication} schedule={schedule} />
      {!isLargeText && <Icon icon={ChevronRight} color="muted" />}
    </PressableCard>
  ));
}
