import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { DeleteMeasurementButton } from '@/components/measurements/MeasurementActions';
import { MeasurementTimeField } from '@/components/measurements/MeasurementTimeField';
import { Sheet, useSheetControl } from '@/components/Sheet';
import { useRecordId } from '@/hooks/useRecordId';
import { useSaveOnce } from '@/hooks/useSave';
import { useShowToast } from '@/hooks/useShowToast';
import { saveWeight } from '@/services/weight.service';
import { LastWeightHint, WeightInput } from './components/WeightInput';
import { useWeightForm, type WeightFormSubject } from './weightForm';

interface WeightSheetProps {
  subject: WeightFormSubject;
  onClosed: () => void;
}

export function WeightSheet({ subject, onClosed }: WeightSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheetControl();
  const showToast = useShowToast();
  const runSave = useSaveOnce();
  const form = useWeightForm(subject);
  const { isDirty } = useFormState({ control: form.control });
  const time = useController({ control: form.control, name: 'time' });
  const isEditing = 'id' in subject;
  const recordId = useRecordId(isEditing ? subject.id : null);

  const submitForm = form.handleSubmit((values) => {
    if (!runSave(() => saveWeight(values, recordId))) return;
    sheet.closeSheet();
    showToast(t('weight.saved'));
  });

  return (
    <Sheet
      control={sheet}
      title={t(isEditing ? 'weight.edit' : 'weight.add')}
      onOpening={isEditing ? undefined : () => form.setFocus('kg')}
      onClosed={onClosed}
      hasUnsavedChanges={isDirty}
      footer={<Button label={t('common.save')} onPress={() => void submitForm()} />}
    >
      <WeightInput form={form} selectTextOnFocus={isEditing} />
      {!isEditing && <LastWeightHint date={subject.date} />}
      <Divider />
      <MeasurementTimeField
        value={time.field.value}
        onChange={time.field.onChange}
        error={time.fieldState.error?.message}
        className="-mt-2"
      />
      {isEditing && (
        <DeleteMeasurementButton
          type="weightEntry"
          measurement={subject}
          onDone={sheet.closeSheet}
        />
      )}
    </Sheet>
  );
}
