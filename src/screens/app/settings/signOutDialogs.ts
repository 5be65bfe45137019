import { showDialog } from '@/components/Dialog';
import { i18n } from '@/i18n';
import { countUnsyncedData, signOut } from '@/services/account/signOut.service';
import { useSessionStore } from '@/stores/session.store';

/** Returns null when everything on this phone is in the account too. */
function describeLoss(): string | null {
  if (useSessionStore.getState().startupFailure) return i18n.t('settings.erasure.unknownLoss');

  const { recordCount, mealCount } = countUnsyncedData();
  const lines = [
    recordCount > 0 && i18n.t('settings.erasure.records', { count: recordCount }),
    mealCount > 0 && i18n.t('settings.erasure.meals', { count: mealCount }),
  ].filter(Boolean);
  return lines.length > 0 ? [i18n.t('settings.erasure.loss'), ...lines].join('\n') : null;
}

function buildMessage(loss: string | null): string {
  return [loss, i18n.t('settings.erasure.message')].filter(Boolean).join('\n\n');
}

export function showSignOutDialog(): void {
  const loss = describeLoss();
  showDialog({
    title: i18n.t('settings.signOut.title'),
    message: buildMessage(loss),
    actions: [
      {
        label: i18n.t(loss ? 'settings.signOut.confirmLoss' : 'settings.signOut.confirm'),
        variant: loss ? 'danger' : 'primary',
        onPress: () => void signOut(),
      },
    ],
  });
}

/** The sign-out of an account that cannot be opened: after a 401, or after a failure. */
export function showRemoveDataDialog(): void {
  showDialog({
    title: i18n.t('settings.removeData.title'),
    message: buildMessage(describeLoss()),
    actions: [
      {
        label: i18n.t('settings.removeData.confirm'),
        variant: 'danger',
        onPress: () => void signOut(),
      },
    ],
  });
}
