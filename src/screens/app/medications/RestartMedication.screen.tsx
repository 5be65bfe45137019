import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { restartMedication } from '@/services/medication.service';
import { useToday } from '@/stores/clock.store';
import { usePrescription } from '@/stores/medicationRecords';
import { MedicationForm } from './components/MedicationForm';
import { MissingMedication } from './components/MissingMedication';
import { createRestartInput } from './medicationForm';

export function RestartMedicationScreen({
  route,
}: StaticScreenProps<{ medicationId: string }>): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const prescription = usePrescription(route.params.medicationId);
  if (!prescription) return <MissingMedication />;
  return (
    <MedicationForm
      mode="restart"
      medicationId={prescription.medication.id}
      defaultValues={createRestartInput(prescription, today)}
      write={(values) => restartMedication(prescription, values)}
      onSaved={() => navigation.goBack()}
    />
  );
}
