import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showDialog } from '@/components/Dialog';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import type { Prescription } from '@/domain/schedules';
import { useSave } from '@/hooks/useSave';
import { useShowToast } from '@/hooks/useShowToast';
import { countDoseLogs, deleteMedication, stopMedication } from '@/services/medication.service';

export function MedicationActions({ prescription }: { prescription: Prescription }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSave = useSave();
  const showToast = useShowToast();
  const { id: medicationId, name } = prescription.medication;
  const isStopped = prescription.schedule.stopped;

  function runStop(): void {
    if (runSave(() => stopMedication(prescription))) showToast(t('medications.stopDialog.done'));
  }

  function runDelete(): void {
    if (!runSave(() => deleteMedication(medicationId))) return;
    showToast(t('medications.deleteDialog.done'));
    navigation.goBack();
  }

  function confirmStop(): void {
    showDialog({
      title: t('medications.stopDialog.title', { name }),
      message: t('medications.stopDialog.message'),
      actions: [{ label: t('medications.stopDialog.confirm'), onPress: runStop }],
    });
  }

  function confirmDelete(): void {
    const stopActions = isStopped
      ? []
      : [{ label: t('medications.deleteDialog.stopInstead'), onPress: runStop }];
    showDialog({
      title: t('medications.deleteDialog.title', { name }),
      message: t('medications.deleteDialog.message', { count: countDoseLogs(medicationId) }),
      actions: [
        ...stopActions,
        { label: t('common.delete'), variant: 'danger', onPress: runDelete },
      ],
    });
  }

  return (
    <ListCard>
      {isStopped ? (
        <ListRow
          leading={<IconTile icon={Pencil} />}
          title={t('medications.form.titles.rename')}
          onPress={() => navigation.navigate('EditMedication', { medicationId })}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={CirclePause} />}
          title={t('medications.detail.stop')}
          onPress={confirmStop}
        />
      )}
      <ListRow
        isDestructive
        leading={<IconTile icon={Trash} color="danger" />}
        title={t('medications.detail.delete')}
        onPress={confirmDelete}
      />
    </ListCard>
  );
}
