import { xor } from 'es-toolkit/array';
import { Checkbox } from 'heroui-native/checkbox';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SCHEDULED_TIMINGS, type ScheduledTiming } from '@/domain/schedules';
import { playSelectionHaptic } from '@/platform/haptics';
import { TimeButton } from '../../doses/components/TimeButton';
import type { MedicationFormControl } from '../medicationForm';
import { TIMING_ICONS } from '../timingIcons';

interface TimingRowProps {
  control: MedicationFormControl;
  timing: ScheduledTiming;
  isSelected: boolean;
  onToggle: () => void;
}

function TimingRow({ control, timing, isSelected, onToggle }: TimingRowProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: `reminderTimes.${timing}` });
  const label = t(`medications.timings.${timing}`);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={label}
        onPress={onToggle}
        className="min-h-12 max-w-full grow flex-row items-center gap-3 active:opacity-60"
      >
        <Checkbox
          role="none"
          aria-hidden
          tabIndex={-1}
          variant="secondary"
          isSelected={isSelected}
          onSelectedChange={onToggle}
          className={cn('size-7', !isSelected && 'border-2 border-muted')}
        />
        <Icon icon={TIMING_ICONS[timing]} color="muted" size={20} />
        <Text className={cn('shrink', isSelected && 'font-semibold')}>{label}</Text>
      </Pressable>
      {isSelected && (
        <TimeButton
          label={t('medications.form.reminderTime', { timing: label })}
          time={field.value}
          onChange={field.onChange}
        />
      )}
    </View>
  );
}

export function TimingsField({ control }: { control: MedicationFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'timings' });

  function toggleTiming(timing: ScheduledTiming): void {
    Keyboard.dismiss();
    playSelectionHaptic();
    field.onChange(xor(field.value, [timing]));
  }

  return (
    <Field label={t('medications.form.timings')} error={fieldState.error?.message}>
      <View>
        {SCHEDULED_TIMINGS.map((timing) => (
          <TimingRow
            key={timing}
            control={control}
            timing={timing}
            isSelected={field.value.includes(timing)}
            onToggle={() => toggleTiming(timing)}
          />
        ))}
      </View>
    </Field>
  );
}
