import type { StaticScreenProps } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { computeMeanPressure, type DayPeriod } from '@/domain/bloodPressure';
import { isSameYear, toLocalDate, type LocalDate } from '@/domain/localDate';
import {
  DAY_PERIODS,
  getDayTarget,
  listCountedReadings,
  type NotebookEntry,
} from '@/domain/notebook';
import { formatDate } from '@/i18n/formatDate';
import { formatPressure } from '@/i18n/formatNumber';
import { StackLayout } from '@/layouts/Stack.layout';
import { listNotebookEntries } from '@/services/reading.service';
import { useNow } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';
import { AddReadingButton } from './components/AddReadingButton';
import { ReadingRow } from './components/ReadingRow';

interface PeriodSectionProps {
  period: DayPeriod;
  entries: NotebookEntry[];
}

function PeriodSection({ period, entries }: PeriodSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (entries.length === 0) return null;

  const readings = listCountedReadings(entries);
  const pressure = readings.length > 1 ? formatPressure(computeMeanPressure(readings)) : null;
  return (
    <>
      <SectionHeader
        title={t(`bloodPressure.periods.${period}`)}
        detail={pressure ? t('bloodPressure.notebook.averageValue', { pressure }) : undefined}
      />
      <ListCard>
        {entries.map((entry) => (
          <ReadingRow key={entry.reading.id} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}

/** Every reading of one date, whether it counts or not. */
export function NotebookDayScreen({ route }: StaticScreenProps<{ date: LocalDate }>): ReactElement {
  const { t } = useTranslation();
  const { date } = route.params;
  const now = useNow();
  const entries = listNotebookEntries(useRecords('bpReading'), { start: date, end: date });
  return (
    <StackLayout
      title={formatDate(date, isSameYear(date, toLocalDate(now)) ? 'long' : 'longWithYear')}
      footer={<AddReadingButton target={getDayTarget(date, now)} />}
    >
      {entries.length === 0 && (
        <EmptyState
          icon={NotebookText}
          title={t('bloodPressure.notebook.emptyDay')}
          className="grow"
        />
      )}
      {DAY_PERIODS.map((period) => (
        <PeriodSection
          key={period}
          period={period}
          entries={entries.filter((entry) => entry.period === period)}
        />
      ))}
    </StackLayout>
  );
}
