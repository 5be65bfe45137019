import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and again on every change. */
  watchConnection(listener: (isOnline: boolean) => void): void;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  watchConnection(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
  },
};
