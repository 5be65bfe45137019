import { Input } from 'heroui-native/input';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { zArm } from '@/api/generated/zod.gen';
import { FieldError } from '@/components/form/Field';
import { ListCard, ListRow } from '@/components/List';
import { MeasurementTimeField } from '@/components/measurements/MeasurementTimeField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import type { ReadingForm } from '../readingForm';

const VALIDATED_CHANGE = { shouldDirty: true, shouldValidate: true };

export function ReadingDetailFields({ form }: { form: ReadingForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const time = useController({ control, name: 'time' });
  const arm = useController({ control, name: 'arm' });
  const irregularPulse = useController({ control, name: 'irregularPulse' });
  const {
    field: { ref: noteRef, value: note },
    fieldState: noteState,
  } = useController({ control, name: 'note' });

  return (
    <ListCard>
      <MeasurementTimeField
        value={time.field.value}
        onChange={(value) => form.setValue('time', value, VALIDATED_CHANGE)}
        error={time.fieldState.error?.message}
        className="px-4 py-2"
      />
      <ListRow
        title={t('bloodPressure.form.arm')}
        trailing={
          <SegmentedControl
            label={t('bloodPressure.form.arm')}
            options={zArm.options.map((value) => ({
              value,
              label: t(`bloodPressure.form.arms.${value}`),
            }))}
            value={arm.field.value}
            onChange={arm.field.onChange}
            className="grow basis-28"
          />
        }
      />
      <SwitchRow
        title={t('bloodPressure.irregularPulse')}
        description={t('bloodPressure.form.irregularHint')}
        value={irregularPulse.field.value}
        onChange={irregularPulse.field.onChange}
      />
      <View className="gap-2 px-4 py-3">
        <Input
          ref={noteRef}
          multiline
          scrollEnabled={false}
          textAlignVertical="top"
          aria-label={t('bloodPressure.form.note')}
          placeholder={t('bloodPressure.form.notePlaceholder')}
          value={note}
          onChangeText={(text) => form.setValue('note', text, VALIDATED_CHANGE)}
          isInvalid={noteState.invalid}
          variant="secondary"
          className="rounded-2xl px-4 py-3 text-base"
        />
        <FieldError message={noteState.error?.message} />
      </View>
    </ListCard>
  );
}
