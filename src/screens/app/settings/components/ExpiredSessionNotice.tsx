import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showRemoveDataDialog } from '../signOutDialogs';

/** Shown on Welcome while an account's data is on the phone without a session. */
export function ExpiredSessionNotice({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={KeyRound}
      title={t('settings.expiredSession.title')}
      message={t('settings.expiredSession.message', { email })}
      className="px-7"
    >
      <Button
        variant="ghost"
        size="md"
        label={t('settings.removeData.action')}
        onPress={showRemoveDataDialog}
      />
    </EmptyState>
  );
}
