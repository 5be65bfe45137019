import { html, raw } from 'hono/html';
import type { FC } from 'hono/jsx';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../config/auth.js';
import type { MailMessage } from '../services/mail.service.js';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from './theme.js';

const INSTRUCTION = `Enter it on the Saltline sign-in page within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const WARNING = 'Never share this code. If you did not ask for it, you can ignore this email.';

// Some mail clients drop style elements, so the light theme is inline.
const STYLES = {
  body: `margin: 0; padding: 32px 16px; font: 19px/1.4 ${FONT_FAMILY};
    background: ${LIGHT_COLORS.background}; color: ${LIGHT_COLORS.foreground}`,
  brand: `margin: 0 4px 16px; font-size: 22px; font-weight: 700; color: ${LIGHT_COLORS.accent}`,
  card: `padding: 24px 20px; border-radius: 24px; background: ${LIGHT_COLORS.surface}`,
  code: `margin: 16px 0; padding: 12px 0; border-radius: 18px; background: ${LIGHT_COLORS.fill};
    font-size: 44px; font-weight: 700; letter-spacing: 6px; text-align: center`,
  warning: `margin: 16px 4px 0; font-size: 17px; color: ${LIGHT_COLORS.muted}`,
};

const DARK_STYLESHEET = `@media (prefers-color-scheme: dark) {
  body { background: ${DARK_COLORS.background} !important; }
  body { color: ${DARK_COLORS.foreground} !important; }
  .brand { color: ${DARK_COLORS.accent} !important; }
  .card { background: ${DARK_COLORS.surface} !important; }
  .code { background: ${DARK_COLORS.fill} !important; }
  .warning { color: ${DARK_COLORS.muted} !important; }
}`;

const SignInMail: FC<{ code: string }> = ({ code }) => (
  <html lang="en">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <style>{raw(DARK_STYLESHEET)}</style>
    </head>
    <body style={STYLES.body}>
      <div style="max-width: 440px; margin: 0 auto">
        <p class="brand" style={STYLES.brand}>
          Saltline
        </p>
        <div class="card" style={STYLES.card}>
          <h1 style="margin: 0; font-size: 28px; letter-spacing: -0.5px">Your sign-in code</h1>
          <p class="code" style={STYLES.code}>
            {code}
          </p>
          <p style="margin: 0">{INSTRUCTION}</p>
        </div>
        <p class="warning" style={STYLES.warning}>
          {WARNING}
        </p>
      </div>
    </body>
  </html>
);

export async function renderSignInMail(code: string): Promise<Omit<MailMessage, 'to'>> {
  const document = await html`<!doctype html>${(<SignInMail code={code} />)}`;
  return {
    // The code comes first, so that a notification shows it.
    subject: `${code} is your Saltline sign-in code`,
    text: `Your sign-in code is ${code}\n\n${INSTRUCTION}\n\n${WARNING}\n`,
    html: document.toString(),
  };
}
