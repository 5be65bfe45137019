import { Input } from 'heroui-native/input';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form/Field';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/localDate';
import { getMeasurementDateTime } from '@/domain/measurementTime';
import { formatRelativeDate } from '@/i18n/formatDate';
import { formatWeight } from '@/i18n/formatNumber';
import { findLatestWeight } from '@/services/weight.service';
import { useToday } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';
import type { WeightForm } from '../weightForm';

const MAX_FONT_SCALE = 1.1;

interface WeightInputProps {
  form: WeightForm;
  selectTextOnFocus: boolean;
}

export function WeightInput({ form, selectTextOnFocus }: WeightInputProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'kg' });
  return (
    <View className="gap-2">
      <View className="justify-center">
        <Input
          ref={ref}
          aria-label={t('weight.title')}
          accessibilityHint={t('common.units.kg')}
          value={value}
          onChangeText={onChange}
          isInvalid={fieldState.invalid}
          selectTextOnFocus={selectTextOnFocus}
          keyboardType="decimal-pad"
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="secondary"
          className="min-h-20 rounded-[20px] px-14 py-0 text-center text-5xl font-bold tracking-tighter"
        />
        <Text
          aria-hidden
          variant="heading"
          className="pointer-events-none absolute right-5 font-normal text-muted"
        >
          {t('common.units.kg')}
        </Text>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

/** The last weight up to `date`, which makes a typing mistake easy to see. */
export function LastWeightHint({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const entry = findLatestWeight(useRecords('weightEntry'), date);
  if (!entry) return null;
  return (
    <Text variant="secondary" className="-mt-2 text-center">
      {t('weight.lastEntry', {
        weight: formatWeight(entry.kg),
        date: formatRelativeDate(getMeasurementDateTime(entry).date, today),
      })}
    </Text>
  );
}
