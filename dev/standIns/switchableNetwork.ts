import { AxiosError } from 'axios';
import { create } from 'zustand';
import { client } from '@/api/generated/client.gen';
import type { NetworkMonitor } from '@/platform/networkMonitor';

export const useNetworkSwitch = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  useNetworkSwitch.setState({ isOffline });
}

/** Follows the browser's connection, unless the developer menu has switched it off. */
export const switchableNetworkMonitor: NetworkMonitor = {
  watchConnection(listener) {
    const reportState = (): void =>
      listener(navigator.onLine && !useNetworkSwitch.getState().isOffline);
    useNetworkSwitch.subscribe(reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();

    client.instance.interceptors.request.use((config) => {
      if (!useNetworkSwitch.getState().isOffline) return config;
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    });
  },
};
