import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatPercent } from '@/i18n/formatNumber';
import { StatusLayout } from '@/layouts/Status.layout';
import { requestSync } from '@/services/sync/sync.service';
import { useIsOnline } from '@/stores/network.store';
import { useSyncStore } from '@/stores/sync.store';
import { showSignOutDialog } from '../app/settings/signOutDialogs';

const APPEARANCES = {
  loading: { icon: CloudDownload, color: 'accent' },
  offline: { icon: CloudOff, color: 'muted' },
  failed: { icon: CloudAlert, color: 'warning' },
} as const;

function useRestoreStatus(): keyof typeof APPEARANCES {
  const isOnline = useIsOnline();
  const { hasFailed } = useSyncStore();
  if (!isOnline) return 'offline';
  return hasFailed ? 'failed' : 'loading';
}

/** Shown after a sign-in until all of the account's records are on this phone. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useRestoreStatus();
  const { isSyncing, progress } = useSyncStore();
  return (
    <StatusLayout
      actions={
        <>
          {status === 'failed' && (
            <Button
              label={t('common.tryAgain')}
              isLoading={isSyncing}
              onPress={() => void requestSync()}
            />
          )}
          <Button
            variant="ghost"
            label={t('settings.signOut.action')}
            onPress={showSignOutDialog}
          />
        </>
      }
    >
      <EmptyState
        {...APPEARANCES[status]}
        title={t(`sync.restore.${status}.title`)}
        message={t(`sync.restore.${status}.message`)}
      >
        {(status === 'loading' || progress > 0) && (
          <View className="gap-2 self-stretch px-6 pt-2">
            <ProgressBar
              label={t('sync.restore.progress')}
              ratio={progress}
              className="h-2.5 bg-separator"
            />
            <Text className="text-center font-semibold">{formatPercent(progress)}</Text>
          </View>
        )}
      </EmptyState>
    </StatusLayout>
  );
}
