import { raw } from 'hono/html';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { STYLESHEET } from './stylesheet.js';
import { DARK_COLORS, LIGHT_COLORS } from './theme.js';

const Logo: FC = () => (
  <svg width="44" height="44" viewBox="0 0 44 44" aria-hidden="true">
    <rect width="44" height="44" rx="12" fill={LIGHT_COLORS.accent} />
    <path d="M12 25v9M22 28v6M32 31v3" stroke="#f5b544" stroke-width="6" stroke-linecap="round" />
    <path
      d="M9 13c4-4 7-3 10 1s7 4 13 6"
      fill="none"
      stroke="#fff"
      stroke-width="2.5"
      stroke-linecap="round"
    />
    <circle cx="33" cy="20" r="3" fill="#fff" />
  </svg>
);

export const PageLayout: FC<PropsWithChildren<{ styleNonce?: string }>> = ({
  styleNonce,
  children,
}) => (
  <html lang="en">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta
        name="theme-color"
        content={DARK_COLORS.background}
        media="(prefers-color-scheme: dark)"
      />
      <title>Sign in to Saltline</title>
      <style nonce={styleNonce}>{raw(STYLESHEET)}</style>
    </head>
    <body>
      <main>
        <header>
          <Logo />
          Saltline
        </header>
        {children}
      </main>
    </body>
  </html>
);
