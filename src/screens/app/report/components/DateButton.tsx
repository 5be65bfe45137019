import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { DateTimeTrigger } from '@/components/pickers/DateTimeTrigger';
import { Text } from '@/components/Text';
import { parseLocalDate, toLocalDate, type LocalDate } from '@/domain/localDate';
import { formatDate } from '@/i18n/formatDate';
import { useNow } from '@/stores/clock.store';

interface DateButtonProps {
  label: string;
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** One end of the report's period. Its label is inside it, so that two fit side by side. */
export function DateButton({ label, date, onChange }: DateButtonProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const value = formatDate(date, 'monthDayYear');
  return (
    <DateTimeTrigger
      mode="date"
      title={label}
      value={parseLocalDate(date)}
      maximumDate={now}
      onChange={(instant) => onChange(toLocalDate(instant))}
    >
      {(openPicker) => (
        <Pressable
          role="button"
          aria-label={t('common.labelAndValue', { label, value })}
          onPress={openPicker}
          className="grow gap-0.5 rounded-2xl bg-fill px-3 py-2.5 active:opacity-60"
        >
          <View className="flex-row items-center justify-between">
            <Text variant="secondary">{label}</Text>
            <Icon icon={CalendarDays} color="muted" size={18} />
          </View>
          <Text className="-mr-2 font-semibold">{value}</Text>
        </Pressable>
      )}
    </DateTimeTrigger>
  );
}
