import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useDeviceAccountStore, useSessionStore } from '@/stores/session.store';
import { showRemoveDataDialog } from '../signOutDialogs';

/** Shown on Welcome while an account's data is on the phone without a session. */
export function ExpiredSessionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { account } = useDeviceAccountStore();
  const { token } = useSessionStore();
  if (!account || token) return null;
  return (
    <Notice
      icon={KeyRound}
      title={t('settings.expiredSession.title')}
      message={t('settings.expiredSession.message', { email: account.email })}
    >
      <Button
        variant="tertiary"
        size="md"
        label={t('settings.removeData.action')}
        onPress={showRemoveDataDialog}
        className="grow"
      />
    </Notice>
  );
}
