import { subYears } from 'date-fns/subYears';
import { cn } from 'heroui-native/utils';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { DateTimeTrigger } from '@/components/pickers/DateTimeTrigger';
import { Text } from '@/components/Text';
import { parseLocalDate, toLocalDate } from '@/domain/localDate';
import { AGE_RANGE } from '@/domain/profile';
import { formatDate } from '@/i18n/formatDate';
import { useToday } from '@/stores/clock.store';
import type { ProfileForm } from '../profileForm';

/** The picker opens near the birth year of a typical user. */
const INITIAL_AGE = 65;

export function BirthDateField({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const today = parseLocalDate(useToday());
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'birthDate' });
  const label = t('profile.birthDate');
  const text = value ? formatDate(value, 'longWithYear') : t('profile.chooseBirthDate');

  return (
    <Field label={label} error={fieldState.error?.message}>
      <DateTimeTrigger
        mode="birthDate"
        title={label}
        value={value ? parseLocalDate(value) : subYears(today, INITIAL_AGE)}
        minimumDate={subYears(today, AGE_RANGE.max + 1)}
        maximumDate={today}
        onChange={(date) => onChange(toLocalDate(date))}
      >
        {(openPicker) => (
          <Pressable
            role="button"
            aria-label={t('common.labelAndValue', { label, value: text })}
            onPress={openPicker}
            className="min-h-14 flex-row items-center gap-3 rounded-2xl bg-fill px-4 py-3 active:opacity-60"
          >
            <Text className={cn('flex-1 text-lg', !value && 'text-muted')}>{text}</Text>
            <Icon icon={CalendarDays} color="muted" />
          </Pressable>
        )}
      </DateTimeTrigger>
    </Field>
  );
}
