import { create } from 'zustand';
import type { Account } from '@/api/generated/types.gen';
import { createDeviceStore } from './persistedStore';

interface DeviceAccountState {
  /** The account whose records are open. It stays after a 401, until its data is removed. */
  account: Account | null;
  /** A signed-out account whose data is not yet fully erased from this phone. */
  accountIdToErase: string | null;
  disclaimerAcceptedAt: string | null;
}

export const useDeviceAccountStore = createDeviceStore<DeviceAccountState>('account', {
  account: null,
  accountIdToErase: null,
  disclaimerAcceptedAt: null,
});

export type StartupFailure = 'unreadableStorage' | 'newerStorage';

interface SessionState {
  /** The bearer token, or null when signed out. Its only stored copy is in the secret store. */
  token: string | null;
  /** Why the keystore or the stored records could not be opened. */
  startupFailure: StartupFailure | null;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  startupFailure: null,
}));
