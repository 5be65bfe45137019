import { test as base, expect } from '@playwright/test';
import { buildProfile } from '../../support/builders';
import { createApiSession, DEMO_EMAIL, type ApiSession } from './api';

/** The status bar and home bar of a 390 by 844 phone. */
export const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface Fixtures {
  /** A new account that has a profile and no other records. */
  session: ApiSession;
  /** The demo account. All tests share it, so none may change its records. */
  demoSession: ApiSession;
  /** Uncaught and reported errors. A test fails if any is left at its end. */
  pageErrors: string[];
}

export const test = base.extend<Fixtures>({
  page: async ({ page, context }, provide) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await provide(page);
  },
  session: async ({}, provide) => {
    const session = await createApiSession();
    await session.pushRecords('profile', [buildProfile()]);
    await provide(session);
  },
  demoSession: async ({}, provide) => {
    await provide(await createApiSession(DEMO_EMAIL, process.env.DEMO_TOKEN));
  },
  pageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
