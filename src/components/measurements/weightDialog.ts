import { isImplausibleWeightChange } from '@/domain/weight';
import { i18n } from '@/i18n';
import { formatWeight } from '@/i18n/formatNumber';
import { showDialog } from '../Dialog';

/** Calls `onConfirm` at once, or after a question when `kg` is far from `previousKg`. */
export function confirmWeight(kg: number, previousKg: number | null, onConfirm: () => void): void {
  if (previousKg === null || !isImplausibleWeightChange(previousKg, kg)) return onConfirm();
  showDialog({
    title: i18n.t('weight.check.title', { weight: formatWeight(kg) }),
    message: i18n.t('weight.check.message', { weight: formatWeight(previousKg) }),
    actions: [{ label: i18n.t('weight.check.confirm'), onPress: onConfirm }],
    cancelLabel: i18n.t('weight.check.cancel'),
  });
}
