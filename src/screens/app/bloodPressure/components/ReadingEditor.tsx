import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DeleteMeasurementButton } from '@/components/measurements/MeasurementActions';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRecordId } from '@/hooks/useRecordId';
import { useSaveOnce } from '@/hooks/useSave';
import { StackLayout } from '@/layouts/Stack.layout';
import { saveReading } from '@/services/reading.service';
import { useAnnounceSavedReading } from '../hooks/useAnnounceSavedReading';
import { useReadingForm, type ReadingFormSubject } from '../readingForm';
import { PressureFields } from './PressureFields';
import { ReadingDetailFields } from './ReadingDetailFields';

export function ReadingEditor({ subject }: { subject: ReadingFormSubject }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSave = useSaveOnce();
  const form = useReadingForm(subject);
  const { isDirty, errors } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty);
  const isEditing = 'id' in subject;
  const recordId = useRecordId(isEditing ? subject.id : null);
  const announceSavedReading = useAnnounceSavedReading(!isEditing && !subject.isSecondReading);

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) => {
    if (!runSave(() => saveReading(values, recordId))) return;
    closeScreen();
    announceSavedReading(values);
  });

  return (
    <StackLayout
      exit="close"
      title={t(isEditing ? 'bloodPressure.form.editTitle' : 'bloodPressure.form.addTitle')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={Boolean(errors.systolic ?? errors.diastolic ?? errors.pulse)}
          onPress={() => void submitForm()}
        />
      }
    >
      <PressureFields form={form} autoFocus={!isEditing} />
      <ReadingDetailFields form={form} />
      {isEditing ? (
        <DeleteMeasurementButton type="bpReading" measurement={subject} onDone={closeScreen} />
      ) : (
        <Button
          variant="ghost"
          size="md"
          icon={CircleQuestionMark}
          label={t('bloodPressure.guide.title')}
          onPress={() => navigation.navigate('MeasuringGuide')}
        />
      )}
    </StackLayout>
  );
}
