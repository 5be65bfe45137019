import { useProfile } from '@/hooks/useProfile';
import { useSessionStore } from '@/stores/session.store';
import { useSyncHistoryStore } from '@/stores/sync.store';

type AppStage = 'signedOut' | 'restoring' | 'profileSetup' | 'ready';

/** Profile setup waits for the first complete pull, so it never replaces an existing profile. */
function useAppStage(): AppStage {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const isRestored = useSyncHistoryStore((state) => state.lastSyncedAt !== null);
  const profile = useProfile();
  if (!isSignedIn) return 'signedOut';
  if (!isRestored) return 'restoring';
  return profile ? 'ready' : 'profileSetup';
}

/** Returns the hook for the `if` option of the screens that belong to `stages`. */
export function createStageHook(...stages: AppStage[]): () => boolean {
  return function useIsAtStage(): boolean {
    return stages.includes(useAppStage());
  };
}
