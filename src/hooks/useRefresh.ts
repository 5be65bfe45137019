import { useState } from 'react';
import { formatImportResult } from '@/i18n/formatImportResult';
import { importHealthData } from '@/services/health/healthImport.service';
import { requestSync } from '@/services/sync/sync.service';
import { useHealthImportStore } from '@/stores/health.store';
import { useHealthPlatform } from './useHealthPlatform';
import { useShowToast } from './useShowToast';

interface Refresh {
  isRefreshing: boolean;
  refreshRecords: () => void;
}

/** What a pull to refresh does: a sync, and a health import that does not wait for it. */
export function useRefresh(): Refresh {
  const showToast = useShowToast();
  const { platformName } = useHealthPlatform();
  const isImportEnabled = useHealthImportStore((state) => state.isEnabled);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshHealthData(): Promise<void> {
    const result = isImportEnabled ? await importHealthData() : null;
    if (result) showToast(formatImportResult(result, platformName));
  }

  function refreshRecords(): void {
    setIsRefreshing(true);
    void Promise.all([requestSync(), refreshHealthData()]).then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refreshRecords };
}
