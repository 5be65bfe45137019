import { isEqual } from 'es-toolkit/predicate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toLocalDate } from '@/domain/localDate';
import { toInstant } from '@/domain/localTime';
import {
  getMeasurementDateTime,
  toMeasurementTime,
  type MeasurementTime,
} from '@/domain/measurementTime';
import { formatRelativeDateTime } from '@/i18n/formatDate';
import { useNow } from '@/stores/clock.store';
import { BadgeButton } from '../BadgeButton';
import { FieldError } from '../form/Field';
import { DateTimeTrigger } from '../pickers/DateTimeTrigger';
import { Text } from '../Text';

interface MeasurementTimeFieldProps {
  /** Null follows the clock. */
  value: MeasurementTime | null;
  onChange: (value: MeasurementTime) => void;
  error: string | undefined;
  className?: string;
}

export function MeasurementTimeField({
  value,
  onChange,
  error,
  className,
}: MeasurementTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const dateTime = getMeasurementDateTime(value ?? toMeasurementTime(now));
  const label = t('bloodPressure.measurement.time');
  const text = formatRelativeDateTime(dateTime, toLocalDate(now));

  function selectInstant(instant: Date): void {
    const selectedTime = toMeasurementTime(instant);
    // Confirming the shown time must not move a record into the phone's current time zone.
    if (!isEqual(getMeasurementDateTime(selectedTime), dateTime)) onChange(selectedTime);
  }

  return (
    <View className={className}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="font-medium">{label}</Text>
        <DateTimeTrigger
          mode="datetime"
          title={label}
          value={toInstant(dateTime)}
          maximumDate={now}
          onChange={selectInstant}
        >
          {(openPicker) => (
            <BadgeButton
              size="md"
              label={text}
              accessibilityLabel={t('common.labelAndValue', { label, value: text })}
              onPress={openPicker}
            />
          )}
        </DateTimeTrigger>
      </View>
      <FieldError message={error} />
    </View>
  );
}
