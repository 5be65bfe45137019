import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { toLocalDate } from '@/domain/localDate';
import { toClockTime } from '@/domain/localTime';
import { formatRelativeDateTime } from '@/i18n/formatDate';
import { StackLayout } from '@/layouts/Stack.layout';
import { requestSync } from '@/services/sync/sync.service';
import { useToday } from '@/stores/clock.store';
import { serializeRecordKey } from '@/stores/database/changes';
import { useIsOnline } from '@/stores/network.store';
import { useSyncHistoryStore, useSyncStore } from '@/stores/sync.store';
import { RejectedChangeCard } from './components/RejectedChangeCard';
import { useSyncSummary } from './hooks/useSyncSummary';

function LastSyncBadge({ syncedAt }: { syncedAt: Date }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const dateTime = { date: toLocalDate(syncedAt), time: toClockTime(syncedAt) };
  return <Badge label={t('sync.lastSynced', { time: formatRelativeDateTime(dateTime, today) })} />;
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { icon, color, title, message } = useSyncSummary();
  const { isSyncing, rejectedChanges } = useSyncStore();
  const { lastSyncedAt } = useSyncHistoryStore();

  if (rejectedChanges.length > 0) {
    return (
      <StackLayout title={t('sync.title')}>
        <Notice icon={icon} color={color} title={title} message={message} />
        {rejectedChanges.map((rejected) => (
          <RejectedChangeCard key={serializeRecordKey(rejected.change)} {...rejected} />
        ))}
      </StackLayout>
    );
  }
  return (
    <StackLayout
      title={t('sync.title')}
      footer={
        <Button
          label={t('sync.syncNow')}
          isDisabled={!isOnline}
          isLoading={isSyncing}
          onPress={() => void requestSync()}
        />
      }
    >
      <EmptyState icon={icon} color={color} title={title} message={message} className="grow">
        {lastSyncedAt !== null && <LastSyncBadge syncedAt={new Date(lastSyncedAt)} />}
      </EmptyState>
    </StackLayout>
  );
}
