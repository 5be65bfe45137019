import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { listMedicationHistory } from '@/domain/medicationChanges';
import type { Medication } from '@/domain/records';
import { formatRelativeDate } from '@/i18n/formatDate';
import { formatSchedule } from '@/i18n/formatSchedule';
import { useToday } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';

export function MedicationHistory({ medication }: { medication: Medication }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const schedules = useRecords('medicationSchedule').listAll();
  const changes = listMedicationHistory(medication, schedules)
    .filter(({ date }) => date <= today)
    .reverse();
  if (changes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('medications.detail.history')} />
      <ListCard>
        {changes.map(({ kind, date, schedule }) => (
          <ListRow
            key={schedule.id}
            title={t(`medications.changes.${kind}`)}
            description={schedule.stopped ? undefined : formatSchedule(schedule)}
            trailing={<Text className="text-muted">{formatRelativeDate(date, today)}</Text>}
          />
        ))}
      </ListCard>
    </>
  );
}
