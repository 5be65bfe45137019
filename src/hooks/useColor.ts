import { useCSSVariable } from 'uniwind';

/** The colour variables of `global.css`, without their `--color-` prefix. */
export type ColorToken =
  | 'background'
  | 'surface'
  | 'fill'
  | 'track'
  | 'separator'
  | 'foreground'
  | 'muted'
  | 'accent'
  | 'accent-foreground'
  | 'success'
  | 'success-foreground'
  | 'warning'
  | 'danger'
  | 'danger-foreground'
  | 'salt'
  | 'salt-over'
  | 'systolic'
  | 'diastolic'
  | 'potassium'
  | 'pulse'
  | 'steps'
  | 'medication'
  | 'weight'
  | 'white'
  | 'brand'
  | 'brand-light'
  | 'brand-dark'
  | 'brand-salt';

/** Resolves a colour in the current theme, for props that take no class name. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
