import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import type { Frequency } from '@/api/generated/types.gen';
import { zFrequency } from '@/api/generated/zod.gen';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { playSelectionHaptic } from '@/platform/haptics';
import type { MedicationFormControl } from '../medicationForm';
import { TimingsField } from './TimingsField';

export function ScheduleFields({ control }: { control: MedicationFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'frequency' });
  const label = t('medications.form.frequency');

  function selectFrequency(frequency: Frequency): void {
    Keyboard.dismiss();
    playSelectionHaptic();
    field.onChange(frequency);
  }

  return (
    <Card className="gap-5">
      <Field label={label}>
        {/* The four labels do not fit the single row of a SegmentedControl. */}
        <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
          {zFrequency.options.map((frequency) => {
            const isSelected = frequency === field.value;
            return (
              <Pressable
                key={frequency}
                role="radio"
                aria-checked={isSelected}
                onPress={() => selectFrequency(frequency)}
                className={cn(
                  'min-h-12 max-w-full min-w-[48%] grow justify-center rounded-3xl px-0.5 py-2 active:opacity-60',
                  isSelected ? 'bg-accent' : 'bg-fill',
                )}
              >
                <Text
                  className={cn(
                    'text-center',
                    isSelected && 'font-semibold text-accent-foreground',
                  )}
                >
                  {t(`medications.frequencies.${frequency}`)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </Field>
      {field.value !== 'asNeeded' && <TimingsField control={control} />}
    </Card>
  );
}
