import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { DayPeriod } from '@/domain/bloodPressure';
import type { LocalDate } from '@/domain/localDate';
import { listCountedReadings, type NotebookEntry } from '@/domain/notebook';
import type { BpReading } from '@/domain/records';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { formatPressure } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';
import { useToday } from '@/stores/clock.store';
import { NotebookCell } from './NotebookCell';
import { GridRow } from './NotebookGrid';

function listPeriodReadings(entries: NotebookEntry[], period: DayPeriod): BpReading[] {
  return listCountedReadings(entries.filter((entry) => entry.period === period));
}

function describeDaytimeReadings(readings: BpReading[]): string | null {
  if (!readings[0]) return null;
  return readings.length === 1
    ? i18n.t('bloodPressure.notebook.daytimeReading', { pressure: formatPressure(readings[0]) })
    : i18n.t('bloodPressure.notebook.daytimeCount', { count: readings.length });
}

/** Describes the readings that neither column shows. Returns '' when there are none. */
function describeOtherReadings(entries: NotebookEntry[]): string {
  const uncountedTexts = (['hidden', 'duplicate'] as const).map((status) => {
    const count = entries.filter((entry) => entry.status === status).length;
    return count > 0 && i18n.t(`bloodPressure.notebook.${status}Count`, { count });
  });
  return joinDetails(
    describeDaytimeReadings(listPeriodReadings(entries, 'daytime')),
    ...uncountedTexts,
  );
}

interface NotebookDayRowProps {
  date: LocalDate;
  entries: NotebookEntry[];
}

export function NotebookDayRow({ date, entries }: NotebookDayRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToday = useToday() === date;
  const isLargeText = useIsLargeText();
  const otherReadingsText = describeOtherReadings(entries);
  const openDay = (): void => navigation.navigate('NotebookDay', { date });

  return (
    <View>
      <GridRow
        heading={
          <Text className={isToday || isLargeText ? 'font-semibold' : 'text-muted'}>
            {t('bloodPressure.notebook.weekdayAndDay', {
              weekday: formatDate(date, 'weekday'),
              day: formatDate(date, 'day'),
            })}
          </Text>
        }
        renderCell={(period) => (
          <NotebookCell
            date={date}
            period={period}
            readings={listPeriodReadings(entries, period)}
            onPress={openDay}
          />
        )}
      />
      {otherReadingsText !== '' && (
        <Pressable
          role="button"
          aria-label={t('common.labelAndValue', {
            label: formatDate(date, 'long'),
            value: otherReadingsText,
          })}
          onPress={openDay}
          className={cn(
            '-mt-2.5 min-h-12 flex-row items-center py-2 active:opacity-60',
            !isLargeText && 'ml-[27%]',
          )}
        >
          <Text className="shrink text-sm font-medium text-accent">{otherReadingsText}</Text>
          <Icon icon={ChevronRight} color="accent" size={18} />
        </Pressable>
      )}
    </View>
  );
}
