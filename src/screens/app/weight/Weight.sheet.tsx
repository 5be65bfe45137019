import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { DeleteMeasurementButton } from '@/components/measurements/MeasurementActions';
import { MeasurementTimeField } from '@/components/measurements/MeasurementTimeField';
import { confirmWeight } from '@/components/measurements/weightDialog';
import { Sheet, useSheetControl } from '@/components/Sheet';
import { getMeasurementDateTime } from '@/domain/measurementTime';
import { useRecordId } from '@/hooks/useRecordId';
import { useSaveOnce } from '@/hooks/useSave';
import { useShowToast } from '@/hooks/useShowToast';
import { appendOtherDate } from '@/i18n/formatDate';
import { getCurrentWeightKg } from '@/services/profile.service';
import { saveWeight, type WeightValues } from '@/services/weight.service';
import { useToday } from '@/stores/clock.store';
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
  const today = useToday();
  const runSave = useSaveOnce();
  const form = useWeightForm(subject);
  const { isDirty } = useFormState({ control: form.control });
  const time = useController({ control: form.control, name: 'time' });
  const isEditing = 'id' in subject;
  const recordId = useRecordId(isEditing ? subject.id : null);

  function saveAndClose(values: WeightValues): void {
    if (!runSave(() => saveWeight(values, recordId))) return;
    sheet.closeSheet();
    const date = values.time ? getMeasurementDateTime(values.time).date : today;
    showToast(appendOtherDate(t('weight.saved'), date, today));
  }

  const submitForm = form.handleSubmit((values) =>
    confirmWeight(values.kg, isEditing ? null : getCurrentWeightKg(), () => saveAndClose(values)),
  );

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
