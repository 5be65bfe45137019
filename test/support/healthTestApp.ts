import { connectHealthData } from '@/services/health/healthImport.service';
import { requestSync } from '@/services/sync/sync.service';
import { startTestApp } from './testApp';

export const NOW = '2027-01-08T09:00:00Z';

/** Starts the app on a Friday at 09:00, connected to an empty health store. */
export async function startConnectedApp() {
  const app = await startTestApp({ now: NOW });
  await connectHealthData();
  await requestSync();
  return app;
}
