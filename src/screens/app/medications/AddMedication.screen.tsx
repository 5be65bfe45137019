import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { addMedication } from '@/services/medication.service';
import { useToday } from '@/stores/clock.store';
import { usePrescriptions } from '@/stores/medicationRecords';
import { MedicationForm } from './components/MedicationForm';
import { createNewInput, type MedicationDraft } from './medicationForm';

export function AddMedicationScreen({ route }: StaticScreenProps<MedicationDraft>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prescriptions = usePrescriptions();
  const today = useToday();
  const name = route.params.medication.name.toLowerCase();
  const isDuplicate = prescriptions.some(
    ({ medication, schedule }) => !schedule.stopped && medication.name.toLowerCase() === name,
  );
  return (
    <MedicationForm
      mode="add"
      defaultValues={createNewInput(route.params, prescriptions, today)}
      write={addMedication}
      onSaved={() => navigation.navigate('Tabs', { screen: 'Medications' }, { pop: true })}
    >
      {isDuplicate && (
        <Notice
          icon={CircleAlert}
          title={t('medications.form.duplicateTitle')}
          message={t('medications.form.duplicateMessage')}
        />
      )}
    </MedicationForm>
  );
}
