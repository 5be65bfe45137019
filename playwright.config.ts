import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { API_URL, PORTS, PREVIEW_URL } from './test/e2e/support/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
  ],
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: ['--use-fake-device-for-media-stream'] },
  },
  webServer: [
    {
      command: `serve dev/dist --listen tcp://localhost:${PORTS.preview} --no-clipboard --no-compression`,
      env: { NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
    },
    {
      command: 'node --import tsx test/support/startEndToEndModel.ts',
      cwd: 'server',
      env: { PORT: String(PORTS.estimator) },
      port: PORTS.estimator,
    },
    {
      command: 'node --import tsx test/support/startEndToEndServer.ts',
      cwd: 'server',
      env: {
        TZ: 'UTC',
        PORT: String(PORTS.api),
        INBOX_PORT: String(PORTS.inbox),
        PREVIEW_URL,
        ESTIMATOR_URL: `http://127.0.0.1:${PORTS.estimator}/v1`,
        ESTIMATOR_MODEL: 'mock',
        ESTIMATOR_TIMEOUT_MS: '10000',
      },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
  ],
});
