import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from './support/testDatabase.js';

async function startProductionEntry() {
  const database = await createTestDatabase();
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: database.url,
      PORT: '0',
      PUBLIC_URL: 'https://saltline.example.com',
      AUTH_SECRET: crypto.randomUUID(),
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'sign-in@example.com',
    },
  });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await database.dropDatabase();
  });
  const logLines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const readLogEntry = async () => JSON.parse((await logLines.next()).value);
  const { port } = await readLogEntry();
  return { child, url: `http://127.0.0.1:${port}`, readLogEntry };
}

it('reports health after starting on an empty database', async () => {
  const { url } = await startProductionEntry();

  const response = await fetch(`${url}/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
});

it('exits with code 0 on SIGTERM', async () => {
  const { child } = await startProductionEntry();

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

it('finishes a running request after SIGTERM', async () => {
  const { child, url, readLogEntry } = await startProductionEntry();
  const tokenRequest = request(`${url}/auth/token`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded', expect: '100-continue' },
  });
  await once(tokenRequest, 'continue');

  child.kill('SIGTERM');
  await readLogEntry();
  const [response] = await once(tokenRequest.end('code=unknown'), 'response');

  expect(response.statusCode).toBe(400);
});
