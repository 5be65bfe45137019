import type { Page } from '@playwright/test';
import type { Change } from '@/api/generated/types.gen';
import { serializeRecordKey } from '@/stores/database/changes';
import { getField, pressButton } from './actions';
import { API_URL } from './addresses';
import type { ApiSession } from './api';

/** Starts and ends on Today. */
export async function saveSaltTarget(page: Page, saltTarget: string) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Profile/);
  await getField(page, 'Daily salt target').fill(saltTarget);
  await pressButton(page, 'Save');
}

/** Answers every API request as the server does during a database outage. */
export async function simulateDatabaseOutage(page: Page) {
  const error = { code: 'service_unavailable', message: 'database is unavailable', requestId: '1' };
  await page.route(`${API_URL}/**`, (route) => route.fulfill({ status: 503, json: { error } }));
}

export async function revokeSession(session: ApiSession) {
  await session.sendRequest('/account/session', { method: 'DELETE' });
}

/** Relaunches the app with `changes` in its outbox, which can hold values that no form accepts. */
export async function queueChanges(page: Page, { account }: ApiSession, changes: Change[]) {
  for (const change of changes) {
    const key = `${account.id}.v1.outbox\\${serializeRecordKey(change)}`;
    const value = JSON.stringify({ change, rejection: null });
    await page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }
  await page.reload();
}
