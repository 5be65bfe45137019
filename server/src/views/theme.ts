/** The app's colours, for the sign-in pages and the sign-in mail. */
export const LIGHT_COLORS = {
  background: '#f4f4f5',
  surface: '#ffffff',
  fill: '#ececee',
  foreground: '#18181b',
  muted: '#5f5f68',
  accent: '#0a62d0',
  onAccent: '#ffffff',
  danger: '#bb1f2a',
  success: '#157a3c',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#060607',
  surface: '#18181b',
  fill: '#27272a',
  foreground: '#fcfcfc',
  muted: '#a5a5ae',
  accent: '#4da3ff',
  onAccent: '#06121f',
  danger: '#ff8585',
  success: '#4ade80',
};

export const FONT_FAMILY = 'Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif';
