import { configureApiClient } from '@/api/client';
import { setDependencies, type Dependencies } from '@/platform/dependencies';
import { useNetworkStore } from '@/stores/network.store';
import { useSessionStore } from '@/stores/session.store';
import { expireSession, restoreSession } from './account/session.service';

/** Starts all that runs without a React tree. It is synchronous, so it precedes any task. */
export function startApp(dependencies: Dependencies): void {
  setDependencies(dependencies);
  configureApiClient({
    apiUrl: dependencies.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: expireSession,
  });
  dependencies.networkMonitor.watchConnection((isOnline) => useNetworkStore.setState({ isOnline }));
  restoreSession();
}
