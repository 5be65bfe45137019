import type { Page } from '@playwright/test';
import { openTab, selectOption } from './actions';

export async function openGraph(page: Page, name: string) {
  await openTab(page, 'Graphs');
  await selectOption(page, name);
}

/** Returns the card of the selected graph. */
export function getGraph(page: Page) {
  return page.getByTestId('graph-card');
}

/** Returns the drawn points of the first line of the selected graph. */
export function getGraphPoints(page: Page) {
  return getGraph(page).getByTestId('line-series').first().locator('circle');
}
