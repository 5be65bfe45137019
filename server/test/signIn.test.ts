import { afterAll, describe, expect, it } from 'vitest';
import { loadPage } from './support/htmlPage.js';
import { startSignInServer } from './support/signInServer.js';

const server = await startSignInServer();
afterAll(() => server.closeServer());

const getIncorrectCode = () => (server.getLatestCode() === '000000' ? '000001' : '000000');
const convertToFullWidth = (code: string) =>
  code.replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(Number(digit)));

describe('account', () => {
  it('is created by the first sign-in', async () => {
    const account = await server.signInUser('new@example.com');

    expect(account).toEqual({ id: expect.any(String), email: 'new@example.com' });
  });

  it.each([
    'known@example.com',
    ' Known@Example.COM ',
    'known @example. com',
    'ｋnown＠example.com',
  ])('is found by the address %j', async (typedEmail) => {
    const user = await server.createUser('known@example.com');

    const account = await server.signInUser(typedEmail);

    expect(account).toEqual({ id: user.userId, email: 'known@example.com' });
  });
});

describe('email page', () => {
  it.each(['', 'patient', 'patient@example', 'a@example.com,b@example.com', 'a\0@example.com'])(
    'refuses the address %j',
    async (email) => {
      const page = await server.requestCode(email);

      expect(page.alert).toBe('Enter your full email address, like name@example.com.');
    },
  );

  it('shows a refused address again as text', async () => {
    const page = await server.requestCode('"><b>patient');

    expect(page.html).toContain('value="&quot;&gt;&lt;b&gt;patient"');
  });

  it('sends a mail whose subject starts with the code', async () => {
    await server.requestCode('subject@example.com');

    expect(server.inbox.messages[0]).toMatchObject({
      to: 'subject@example.com',
      subject: expect.stringMatching(/^\d{6} is your Saltline sign-in code$/),
    });
  });

  it('accepts a code that was requested on a page since closed', async () => {
    await server.requestCode('closed@example.com');
    const code = server.getLatestCode();
    const emailPage = await server.openEmailPage();

    const codePage = await emailPage.pressButton('I already have a code', {
      email: 'closed@example.com',
    });
    const result = await codePage.pressButton('Sign in', { code });

    expect(result.status).toBe(303);
  });

  it('is the redirect target when a restored tab requests a form action with GET', async () => {
    const emailPage = await server.openEmailPage();

    const restoredPage = await loadPage(emailPage.url.replace('/authorize?', '/authorize/send?'));

    expect(restoredPage.location).toMatch(/^\/auth\/authorize\?.*code_challenge=/);
  });
});

describe('code page', () => {
  it.each([
    ['spaces', (code: string) => ` ${code.slice(0, 3)} ${code.slice(3)} `],
    ['a hyphen', (code: string) => `${code.slice(0, 3)}-${code.slice(3)}`],
    ['full-width digits', convertToFullWidth],
  ])('accepts a code typed with %s', async (_description, formatCode) => {
    const page = await server.requestCode();

    const result = await page.pressButton('Sign in', { code: formatCode(server.getLatestCode()) });

    expect(result.location).toMatch(/^saltline:\/\/sign-in\?code=/);
  });

  it('refuses a code with too few digits', async () => {
    const page = await server.requestCode();

    const result = await page.pressButton('Sign in', { code: '12345' });

    expect(result.alert).toBe('Enter the 6 digits from the email.');
  });

  it('refuses an incorrect code', async () => {
    const page = await server.requestCode();

    const result = await page.pressButton('Sign in', { code: getIncorrectCode() });

    expect(result.alert).toMatch(/^That code is not right/);
  });

  it('accepts the correct code after an incorrect one', async () => {
    const page = await server.requestCode();
    const errorPage = await page.pressButton('Sign in', { code: getIncorrectCode() });

    const result = await errorPage.pressButton('Sign in', { code: server.getLatestCode() });

    expect(result.status).toBe(303);
  });

  it('refuses an expired code', async () => {
    const page = await server.requestCode();
    await server.pool.query(`UPDATE verification SET "expiresAt" = "expiresAt" - interval '601 s'`);

    const result = await page.pressButton('Sign in', { code: server.getLatestCode() });

    expect(result.alert).toMatch(/^That code has expired/);
  });

  it('refuses a code that was already used', async () => {
    const page = await server.requestCode();
    await page.pressButton('Sign in', { code: server.getLatestCode() });

    const result = await page.pressButton('Sign in', { code: server.getLatestCode() });

    expect(result.alert).toMatch(/^That code is not right/);
  });

  it('refuses the correct code after 5 incorrect ones', async () => {
    const page = await server.requestCode();
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await page.pressButton('Sign in', { code: getIncorrectCode() });
    }

    const result = await page.pressButton('Sign in', { code: server.getLatestCode() });

    expect(result.alert).toMatch(/^That code was tried too many times/);
  });

  it('refuses the code of another address', async () => {
    const page = await server.requestCode();

    const result = await page.pressButton('Sign in', {
      email: 'other@example.com',
      code: server.getLatestCode(),
    });

    expect(result.alert).toMatch(/^That code is not right/);
  });

  it('accepts the code of a resent mail', async () => {
    const page = await server.requestCode();
    const resentPage = await page.pressButton('Send a new code');

    const result = await resentPage.pressButton('Sign in', { code: server.getLatestCode() });

    expect(result.status).toBe(303);
  });

  it('refuses the earlier code after a resend', async () => {
    const page = await server.requestCode();
    const earlierCode = server.getLatestCode();
    const resentPage = await page.pressButton('Send a new code');

    const result = await resentPage.pressButton('Sign in', { code: earlierCode });

    expect(result.alert).toMatch(/^That code is not right/);
  });

  it('returns to the email page with the address filled in', async () => {
    const page = await server.requestCode('typo@example.com');

    const result = await page.pressButton('Use a different address');

    expect(result.html).toContain('type="email" value="typo@example.com"');
  });
});
