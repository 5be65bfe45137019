import { create } from 'zustand';
import type { Account } from '@/api/generated/types.gen';
import { createDeviceStore } from './persistedStore';

interface DeviceAccountState {
  /** The account whose records are open. It stays after a 401, until its data is removed. */
  account: Account | null;
  disclaimerAcceptedAt: string | null;
}

export const useDeviceAccountStore = createDeviceStore<DeviceAccountState>('account', {
  account: null,
  disclaimerAcceptedAt: null,
});

interface SessionState {
  /** The bearer token, or null when signed out. Its only stored copy is in the secret store. */
  token: string | null;
  /** The keystore or the stored records could not be opened. */
  hasStartupFailed: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  hasStartupFailed: false,
}));
