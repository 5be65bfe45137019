import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StatusLayout } from '@/layouts/Status.layout';
import { useDeviceAccountStore, type StartupFailure } from '@/stores/session.store';
import { showRemoveDataDialog } from '../app/settings/signOutDialogs';

interface FailureScreenProps {
  failure: StartupFailure | 'renderError';
  onRetry: () => void;
}

/** Replaces the whole app. Removing the data is the way out when stored records are damaged. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { account } = useDeviceAccountStore();
  return (
    <StatusLayout
      actions={
        <>
          <Button label={t('common.tryAgain')} onPress={onRetry} />
          {account && (
            <Button
              variant="ghost"
              size="md"
              label={t('settings.removeData.action')}
              onPress={showRemoveDataDialog}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon={failure === 'newerStorage' ? CircleArrowUp : TriangleAlert}
        color="warning"
        title={t(`settings.failures.${failure}.title`)}
        message={t(`settings.failures.${failure}.message`)}
      />
    </StatusLayout>
  );
}
