import { useState } from 'react';
import { requestSync } from '@/services/sync/sync.service';

interface Refresh {
  isRefreshing: boolean;
  refreshRecords: () => void;
}

/** What a pull to refresh does. */
export function useRefresh(): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshRecords(): void {
    setIsRefreshing(true);
    void requestSync().then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refreshRecords };
}
