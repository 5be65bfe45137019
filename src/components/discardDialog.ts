import { i18n } from '@/i18n';
import { showDialog } from './Dialog';

/** Asks before typed values are lost. */
export function showDiscardDialog(onDiscard: () => void): void {
  showDialog({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    actions: [{ label: i18n.t('common.discard.confirm'), variant: 'danger', onPress: onDiscard }],
    cancelLabel: i18n.t('common.discard.cancel'),
  });
}
