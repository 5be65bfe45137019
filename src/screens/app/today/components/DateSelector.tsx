import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeButton } from '@/components/BadgeButton';
import { DateTimeTrigger } from '@/components/pickers/DateTimeTrigger';
import { Text } from '@/components/Text';
import { isSameYear, parseLocalDate, toLocalDate, type LocalDate } from '@/domain/localDate';
import { formatDate } from '@/i18n/formatDate';
import { useNow } from '@/stores/clock.store';
import { DateStrip } from './DateStrip';

interface DateSelectorProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** A past date is shorter, because it shares its row with the button back to today. */
function formatHeading(date: LocalDate, today: LocalDate): string {
  if (date === today) return formatDate(date, 'long');
  return formatDate(date, isSameYear(date, today) ? 'weekdayMonthDay' : 'monthDayYear');
}

export function DateSelector({ date, onChange }: DateSelectorProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = toLocalDate(now);
  return (
    <View className="-mt-2.5 gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" role="heading" className="max-w-full grow pl-1">
          {formatHeading(date, today)}
        </Text>
        <View className="max-w-full flex-row flex-wrap gap-x-2">
          {date !== today && (
            <BadgeButton
              color="accent"
              label={t('common.today')}
              accessibilityLabel={t('today.backToToday')}
              onPress={() => onChange(today)}
            />
          )}
          <DateTimeTrigger
            mode="date"
            title={t('today.chooseDate')}
            value={parseLocalDate(date)}
            maximumDate={now}
            onChange={(value) => onChange(toLocalDate(value))}
          >
            {(openPicker) => (
              <BadgeButton icon={CalendarDays} label={t('today.calendar')} onPress={openPicker} />
            )}
          </DateTimeTrigger>
        </View>
      </View>
      <DateStrip selectedDate={date} today={today} onChange={onChange} />
    </View>
  );
}
