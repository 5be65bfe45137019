import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { editMedication } from '@/services/medication.service';
import { usePrescription } from '@/stores/medicationRecords';
import { MedicationForm } from './components/MedicationForm';
import { MissingMedication } from './components/MissingMedication';
import { createEditInput } from './medicationForm';

export function EditMedicationScreen({
  route,
}: StaticScreenProps<{ medicationId: string }>): ReactElement {
  const navigation = useNavigation();
  const prescription = usePrescription(route.params.medicationId);
  if (!prescription) return <MissingMedication />;
  return (
    <MedicationForm
      mode={prescription.schedule.stopped ? 'rename' : 'edit'}
      medicationId={prescription.medication.id}
      defaultValues={createEditInput(prescription)}
      write={(values) => editMedication(prescription, values)}
      onSaved={() => navigation.goBack()}
    />
  );
}
