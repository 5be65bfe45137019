import { daysInWeek } from 'date-fns/constants';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import {
  countDaysBetween,
  getRangeEndingOn,
  listDates,
  shiftDate,
  type LocalDate,
} from '@/domain/localDate';
import { formatDate } from '@/i18n/formatDate';

interface DateStripProps {
  selectedDate: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Seven-day pages count back from today, so the strip stays still while one of its days is tapped. */
function listVisibleDates(selectedDate: LocalDate, today: LocalDate): LocalDate[] {
  const pageIndex = Math.floor(countDaysBetween(selectedDate, today) / daysInWeek);
  return listDates(getRangeEndingOn(shiftDate(today, -pageIndex * daysInWeek), daysInWeek));
}

export function DateStrip({ selectedDate, today, onChange }: DateStripProps): ReactElement {
  return (
    <View role="tablist" className="flex-row">
      {listVisibleDates(selectedDate, today).map((date) => {
        const isSelected = date === selectedDate;
        return (
          <Pressable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={formatDate(date, 'long')}
            onPress={() => onChange(date)}
            className={cn(
              'flex-1 items-center rounded-2xl py-2',
              isSelected ? 'bg-accent' : 'active:bg-fill',
            )}
          >
            <Text
              variant="caption"
              className={cn('text-[13px]', isSelected && 'text-accent-foreground')}
            >
              {formatDate(date, 'weekday')}
            </Text>
            <Text
              variant="strong"
              maxFontSizeMultiplier={1.5}
              className={cn('text-[17px]', isSelected && 'text-accent-foreground')}
            >
              {formatDate(date, 'day')}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
