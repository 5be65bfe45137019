import type { Page } from '@playwright/test';
import type { MedicationSchedule } from '@/domain/records';
import { buildMedication, buildSchedule } from '../../support/builders';
import { openTab, pressButton } from './actions';
import type { ApiSession } from './api';

/** Stores a medication on the server and returns its id. By default, it is due daily at 08:00. */
export async function pushMedication(
  session: ApiSession,
  name: string,
  schedule: Partial<MedicationSchedule>,
) {
  const medicationId = crypto.randomUUID();
  await session.pushRecords('medication', [buildMedication({ id: medicationId, name })]);
  await session.pushRecords('medicationSchedule', [buildSchedule({ medicationId, ...schedule })]);
  return medicationId;
}

export async function searchDrugs(page: Page, text: string) {
  await openTab(page, 'Medications');
  await pressButton(page, 'Add medication');
  await page.getByRole('searchbox').fill(text);
}
