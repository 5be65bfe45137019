import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { hasScheduledDoses } from '@/domain/schedules';
import { StackLayout } from '@/layouts/Stack.layout';
import { usePrescription } from '@/stores/medicationRecords';
import { AdherenceCard } from './components/AdherenceCard';
import { MedicationActions } from './components/MedicationActions';
import { MedicationHistory } from './components/MedicationHistory';
import { MedicationSummary } from './components/MedicationSummary';
import { MissingMedication } from './components/MissingMedication';

export function MedicationDetailScreen({
  route: { params },
}: StaticScreenProps<{ medicationId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prescription = usePrescription(params.medicationId);
  if (!prescription) return <MissingMedication />;

  const { medication, schedule } = prescription;
  const mainButton = schedule.stopped ? (
    <Button
      icon={RotateCcw}
      label={t('medications.detail.restart')}
      onPress={() => navigation.navigate('RestartMedication', params)}
    />
  ) : (
    <Button
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => navigation.navigate('EditMedication', params)}
    />
  );
  return (
    <StackLayout title={t('medications.detail.title')} footer={mainButton}>
      <Card className="flex-row items-center">
        <MedicationSummary medication={medication} schedule={schedule} />
      </Card>
      {hasScheduledDoses(prescription) && <AdherenceCard medications={[medication]} />}
      <MedicationHistory medication={medication} />
      <MedicationActions prescription={prescription} />
    </StackLayout>
  );
}
