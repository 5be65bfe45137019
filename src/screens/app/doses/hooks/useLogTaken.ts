import { useTranslation } from 'react-i18next';
import { useSave } from '@/hooks/useSave';
import { useShowToast } from '@/hooks/useShowToast';
import { logDoses, undoDoseLogs } from '@/services/dose.service';

/** Returns a function that marks doses as taken and offers Undo. */
export function useLogTaken(): (doseIds: string[]) => void {
  const { t } = useTranslation();
  const runSave = useSave();
  const showToast = useShowToast();
  return (doseIds) => {
    if (!runSave(() => logDoses(doseIds, 'taken'))) return;
    showToast(t('doses.takenCount', { count: doseIds.length }), {
      label: t('common.undo'),
      onPress: () => runSave(() => undoDoseLogs(doseIds)),
    });
  };
}
