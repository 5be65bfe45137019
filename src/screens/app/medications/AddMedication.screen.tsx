import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { addMedication } from '@/services/medication.service';
import { useToday } from '@/stores/clock.store';
import { usePrescriptions } from '@/stores/medicationRecords';
import { MedicationForm } from './components/MedicationForm';
import { createNewInput, type MedicationDraft } from './medicationForm';

export function AddMedicationScreen({ route }: StaticScreenProps<MedicationDraft>): ReactElement {
  const navigation = useNavigation();
  const prescriptions = usePrescriptions();
  const today = useToday();
  return (
    <MedicationForm
      mode="add"
      defaultValues={createNewInput(route.params, prescriptions, today)}
      write={addMedication}
      onSaved={() => navigation.navigate('Tabs', { screen: 'Medications' }, { pop: true })}
    />
  );
}
