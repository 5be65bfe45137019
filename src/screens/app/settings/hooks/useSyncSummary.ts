import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { ColorToken } from '@/hooks/useColor';
import { useIsOnline } from '@/stores/network.store';
import { useSyncStore } from '@/stores/sync.store';

const APPEARANCES = {
  synced: { icon: CloudCheck, color: 'success' },
  syncing: { icon: CloudUpload, color: 'accent' },
  offline: { icon: CloudOff, color: 'muted' },
  failed: { icon: CloudAlert, color: 'warning' },
  rejected: { icon: TriangleAlert, color: 'warning' },
} as const;

type SyncStatus = keyof typeof APPEARANCES;

interface SyncSummary {
  icon: LucideIcon;
  color: ColorToken;
  title: string;
  message: string;
  /** Some records cannot reach the account now. False while an ordinary save is being sent. */
  hasBlockedRecords: boolean;
}

function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  const { hasFailed, pendingCount, rejectedChanges } = useSyncStore();
  if (rejectedChanges.length > 0) return 'rejected';
  if (!isOnline) return 'offline';
  if (hasFailed) return 'failed';
  return pendingCount > 0 ? 'syncing' : 'synced';
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { pendingCount, rejectedChanges } = useSyncStore();

  if (status === 'rejected') {
    return {
      ...APPEARANCES.rejected,
      title: t('sync.rejected.title', { count: rejectedChanges.length }),
      message: t('sync.rejected.message', { count: rejectedChanges.length }),
      hasBlockedRecords: true,
    };
  }
  const hasBlockedRecords = pendingCount > 0 && status !== 'syncing';
  return {
    ...APPEARANCES[status],
    title: hasBlockedRecords
      ? t('sync.waiting', { count: pendingCount })
      : t(`sync.${status}.title`),
    message: t(`sync.${status}.message`),
    hasBlockedRecords,
  };
}
