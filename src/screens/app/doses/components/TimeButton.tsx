import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeButton } from '@/components/BadgeButton';
import { DateTimeTrigger } from '@/components/pickers/DateTimeTrigger';
import { toClockTime, toInstant, type ClockTime } from '@/domain/localTime';
import { formatTime } from '@/i18n/formatDate';
import { useToday } from '@/stores/clock.store';

interface TimeButtonProps {
  label: string;
  time: ClockTime;
  onChange: (time: ClockTime) => void;
}

/** Shows a reminder time and opens the time picker. */
export function TimeButton({ label, time, onChange }: TimeButtonProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const text = formatTime(time);
  return (
    <DateTimeTrigger
      mode="time"
      title={label}
      value={toInstant({ date: today, time })}
      onChange={(value) => onChange(toClockTime(value))}
    >
      {(openPicker) => (
        <BadgeButton
          size="md"
          color="accent"
          label={text}
          accessibilityLabel={t('common.labelAndValue', { label, value: text })}
          onPress={openPicker}
        />
      )}
    </DateTimeTrigger>
  );
}
