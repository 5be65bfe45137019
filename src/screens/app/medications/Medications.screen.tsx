import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/SectionHeader';
import { hasScheduledDoses } from '@/domain/schedules';
import { TabLayout } from '@/layouts/Tab.layout';
import { usePrescriptions } from '@/stores/medicationRecords';
import { ReminderNotice } from '../doses/components/ReminderNotice';
import { useReminderProblem } from '../doses/hooks/useReminderProblem';
import { AdherenceCard } from './components/AdherenceCard';
import { ExactAlarmHint } from './components/ExactAlarmHint';
import { MedicationList } from './components/MedicationList';

export function MedicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prescriptions = usePrescriptions();
  const [stopped, active] = partition(prescriptions, ({ schedule }) => schedule.stopped);
  const needsReminders = prescriptions.some(hasScheduledDoses);
  const isPermissionDenied = useReminderProblem() === 'denied';
  const reminderNotice = (needsReminders || isPermissionDenied) && <ReminderNotice />;
  const title = t('common.tabs.Medications');
  const addButton = (
    <Button
      icon={Plus}
      label={t('medications.add')}
      onPress={() => navigation.navigate('DrugSearch')}
      className="self-stretch"
    />
  );

  if (prescriptions.length === 0) {
    return (
      <TabLayout title={title}>
        {reminderNotice}
        <EmptyState
          icon={Pill}
          color="medication"
          title={t('medications.empty.title')}
          message={t('medications.empty.message')}
          className="grow"
        >
          {addButton}
        </EmptyState>
      </TabLayout>
    );
  }
  return (
    <TabLayout title={title}>
      {reminderNotice}
      {needsReminders && <ExactAlarmHint />}
      <AdherenceCard medications={prescriptions.map(({ medication }) => medication)} />
      <MedicationList prescriptions={active} />
      {addButton}
      {stopped.length > 0 && <SectionHeader title={t('medications.stoppedSection')} />}
      <MedicationList prescriptions={stopped} />
    </TabLayout>
  );
}
