import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS, type Colors } from './theme.js';

function declareVariables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export const STYLESHEET = `
:root { color-scheme: light dark; ${declareVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareVariables(DARK_COLORS)} } }

* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--foreground);
  font: 1.1875rem/1.4 ${FONT_FAMILY}; overflow-wrap: anywhere;
}
main { max-width: 28rem; margin: 0 auto; padding: 24px 16px 32px; }

header {
  display: flex; align-items: center; gap: 12px; margin: 0 4px 28px;
  font-size: 1.375rem; font-weight: 700; letter-spacing: -0.02em;
}
svg { flex: none; }
h1 { margin: 0 4px 8px; font-size: 1.875rem; line-height: 1.15; letter-spacing: -0.025em; }
strong { display: block; color: var(--foreground); font-weight: 600; }
.introduction { margin: 0 4px 20px; color: var(--muted); }
.hint {
  margin: 20px 12px 0; color: var(--muted); font-size: 1.0625rem;
  text-align: center; text-wrap: balance;
}

form, .card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.card { padding: 16px; border-radius: 24px; background: var(--surface); }
label { font-weight: 600; }
input {
  min-height: 60px; padding: 8px 16px; border: 2px solid transparent; border-radius: 18px;
  background: var(--fill); color: inherit; font: inherit; font-size: 1.3125rem;
  caret-color: var(--accent); outline: none;
}
input::placeholder { color: var(--muted); opacity: 1; }
input:focus { border-color: var(--accent); }
input[aria-invalid='true'] { border-color: var(--danger); }
input#code {
  font-size: min(2.75rem, 13vw); font-weight: 700; font-variant-numeric: tabular-nums;
  letter-spacing: 0.16em; text-align: center;
}

.message { display: flex; gap: 8px; font-size: 1.125rem; font-weight: 500; }
.message svg { width: 1.25em; height: 1.4em; }
.message[role='alert'] { color: var(--danger); }
.message[role='status'] { color: var(--success); }

button {
  min-height: 56px; padding: 12px 20px; border: 0; border-radius: 2rem;
  background: var(--accent); color: var(--onAccent); font: inherit; font-weight: 600;
  cursor: pointer; touch-action: manipulation;
}
button.secondary { background: var(--fill); color: var(--accent); }
button.tertiary { background: none; color: var(--accent); }
button:active { opacity: 0.75; }
button:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
`;
