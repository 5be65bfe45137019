import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showDialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { useSaveOnce } from '@/hooks/useSave';
import { discardDraft } from '@/services/meals/mealDraft.service';

interface DiscardDraftButtonProps {
  mealId: string;
  onDiscarded: () => void;
}

export function DiscardDraftButton({ mealId, onDiscarded }: DiscardDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const runSave = useSaveOnce();

  function discardAndLeave(): void {
    if (runSave(() => discardDraft(mealId))) onDiscarded();
  }

  function confirmDiscard(): void {
    showDialog({
      title: t('meals.draft.discardTitle'),
      message: t('meals.draft.discardMessage'),
      actions: [
        { label: t('common.discard.confirm'), variant: 'danger', onPress: discardAndLeave },
      ],
    });
  }

  return <IconButton icon={Trash2} label={t('meals.draft.discard')} onPress={confirmDiscard} />;
}
