import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { Account, Change } from '@/api/generated/types.gen';
import type { RecordType, StoredRecord } from '@/domain/records';
import { buildChange } from '@/stores/database/changes';
import { API_URL, INBOX_URL, PREVIEW_URL } from './addresses';

export const DEMO_EMAIL = 'demo@example.com';

export type ApiSession = Awaited<ReturnType<typeof createApiSession>>;

export function generateEmail() {
  return `patient-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  const messages = await (await fetch(`${INBOX_URL}/messages?to=${email}`)).json();
  return messages[0].code;
}

function postForm(path: string, fields: Record<string, string>) {
  return fetch(API_URL + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
}

/** Runs the sign-in flow over HTTP, without a browser. */
async function requestToken(email: string): Promise<string> {
  const verifier = randomBytes(32).toString('base64url');
  const clientFields = { client_id: 'saltline', redirect_uri: PREVIEW_URL };
  const query = new URLSearchParams({
    ...clientFields,
    response_type: 'code',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  await postForm(`/auth/authorize/send?${query}`, { email });
  const redirect = await postForm(`/auth/authorize/verify?${query}`, {
    email,
    code: await readSignInCode(email),
  });
  const response = await postForm('/auth/token', {
    ...clientFields,
    grant_type: 'authorization_code',
    code: new URL(redirect.headers.get('location') ?? '').searchParams.get('code') ?? '',
    code_verifier: verifier,
  });
  return (await response.json()).access_token;
}

/** Signs in to the real server, to set up and inspect an account's records. */
export async function createApiSession(email = generateEmail(), existingToken?: string) {
  const token = existingToken ?? (await requestToken(email));
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const sendRequest = (path: string, init?: RequestInit) =>
    fetch(API_URL + path, { headers, ...init });
  const account: Account = await (await sendRequest('/account')).json();

  async function pushRecords<Type extends RecordType>(type: Type, records: StoredRecord<Type>[]) {
    const changes = records.map((record) => buildChange(type, record, new Date().toISOString()));
    const response = await sendRequest('/sync', {
      method: 'POST',
      body: JSON.stringify({ changes }),
    });
    expect(response.status, await response.text()).toBe(200);
  }

  /** Returns the records of `type` in the first page of a full pull. */
  async function pullRecords<Type extends RecordType>(type: Type) {
    const { changes }: { changes: Change[] } = await (await sendRequest('/sync?since=0')).json();
    return changes
      .filter((change) => change.type === type && change.data !== null)
      .map(({ id, data }) => ({ id, ...data }) as StoredRecord<Type>);
  }

  return { account, token, sendRequest, pushRecords, pullRecords };
}
