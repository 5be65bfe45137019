import { raw } from 'hono/html';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { STYLESHEET } from './stylesheet.js';
import { DARK_COLORS, LIGHT_COLORS } from './theme.js';

const Logo: FC = () => (
  <svg width="48" height="48" viewBox="0 0 1024 1024" aria-hidden="true">
    <rect width="1024" height="1024" rx="260" fill={LIGHT_COLORS.accent} />
    <g fill="#f5b544">
      <rect x="212" y="500" width="120" height="300" rx="44" />
      <rect x="372" y="570" width="120" height="230" rx="44" />
      <rect x="532" y="630" width="120" height="170" rx="44" />
      <rect x="692" y="684" width="120" height="116" rx="44" />
    </g>
    <path
      d="M240 340c50 0 62-96 124-96s74 150 140 150c44 0 50-36 88-36 66 0 70 140 160 140"
      fill="none"
      stroke="#fff"
      stroke-width="52"
      stroke-linecap="round"
    />
    <circle cx="752" cy="498" r="58" fill="#fff" />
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
