import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { isSameYear, listDates, type DateRange, type LocalDate } from '@/domain/localDate';
import { listCountedReadings, type NotebookEntry } from '@/domain/notebook';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { formatDate } from '@/i18n/formatDate';
import { listNotebookEntries } from '@/services/reading.service';
import { useRecords } from '@/stores/record.store';
import { AddReadingBadge } from './AddReadingButton';
import { NotebookAverages } from './NotebookAverages';
import { NotebookDayRow } from './NotebookDayRow';
import { GridRow, PeriodLabel } from './NotebookGrid';

interface WeekTableProps {
  dates: LocalDate[];
  entries: NotebookEntry[];
}

function WeekTable({ dates, entries }: WeekTableProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-0 pt-2 pb-3">
      {!isLargeText && (
        <GridRow
          className="pt-1.5 pb-2.5"
          renderCell={(period) => <PeriodLabel period={period} />}
        />
      )}
      <NotebookAverages readings={listCountedReadings(entries)} />
      {dates.map((date, index) => (
        // An index key lets FlashList reuse the rows when it recycles the week.
        <Fragment key={index}>
          <NotebookDayRow date={date} entries={entries.filter((entry) => entry.date === date)} />
          <Divider />
        </Fragment>
      ))}
      <Text variant="secondary" className="pt-3 text-center">
        {t('bloodPressure.notebook.method')}
      </Text>
    </Card>
  );
}

interface NotebookWeekProps {
  week: DateRange;
  /** The notebook's last date. Later days of the week have no row. */
  lastDate: LocalDate;
}

export function NotebookWeek({ week, lastDate }: NotebookWeekProps): ReactElement {
  const { t } = useTranslation();
  const entries = listNotebookEntries(useRecords('bpReading'), week);
  const dates = listDates(week)
    .filter((date) => date <= lastDate)
    .reverse();
  const count = listCountedReadings(entries).length;
  const isEmptyPastWeek = entries.length === 0 && week.end < lastDate;
  const title = t('common.dateRange', {
    start: formatDate(week.start, 'monthDay'),
    end: formatDate(week.end, isSameYear(week.end, lastDate) ? 'monthDay' : 'monthDayYear'),
  });

  return (
    <View className="gap-3 px-4 pb-3">
      <SectionHeader
        title={title}
        detail={count > 0 ? t('bloodPressure.notebook.readingCount', { count }) : undefined}
      />
      {isEmptyPastWeek ? (
        <Card className="flex-row flex-wrap items-center justify-between gap-y-0 py-2">
          <Text className="shrink text-muted">{t('bloodPressure.notebook.emptyWeek')}</Text>
          <AddReadingBadge target={{ date: week.end }} targetLabel={title} />
        </Card>
      ) : (
        <WeekTable dates={dates} entries={entries} />
      )}
    </View>
  );
}
