import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useSyncStore } from '@/stores/sync.store';
import { useSyncSummary } from '../hooks/useSyncSummary';

export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasBlockedRecords, ...summary } = useSyncSummary();
  const hasRejections = useSyncStore((state) => state.rejectedChanges.length > 0);
  if (!hasBlockedRecords) return null;
  return (
    <Notice {...summary}>
      {hasRejections && (
        <Button
          variant="secondary"
          size="md"
          label={t('sync.review')}
          onPress={() => navigation.navigate('Sync')}
          className="grow"
        />
      )}
    </Notice>
  );
}
