import { create } from 'zustand';

export const useNetworkStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isOnline);
}

/** Calls `listener` each time the phone comes back online. Returns the unsubscriber. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useNetworkStore.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) listener();
  });
}
