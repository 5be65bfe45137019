import { PAGE_MARGIN_POINTS } from '@/platform/sharing/reportExporter';
import type { Markup } from './markup';

export const PRINT_COLOR_NAMES = [
  'foreground',
  'muted',
  'surface',
  'background',
  'separator',
  'systolic',
  'diastolic',
  'pulse',
  'salt',
  'salt-over',
  'weight',
  'medication',
] as const;

/** The light theme's value for each of `PRINT_COLOR_NAMES`. */
export type PrintColors = { name: string; value: string }[];

/**
 * The first page must fit 654 by 900 px, the smallest printable area: iOS prints 1.25 px to the
 * point, A4 is the narrower paper and Letter the shorter.
 */
export const PAGE_WIDTH = 654;
export const COLUMN_GAP = 20;

const RULES = `
  @page { margin: ${PAGE_MARGIN_POINTS}pt; }
  * { margin: 0; box-sizing: border-box; }
  body {
    font: 10.5px/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: var(--foreground);
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  h1 { font-size: 19px; letter-spacing: -0.02em; }
  h2 { font-size: 12.5px; }
  small { display: block; font-size: 9.5px; color: var(--muted); }
  .muted { color: var(--muted); }

  header { padding-bottom: 6px; border-bottom: 2px solid var(--foreground); }
  section, footer { margin-top: 7px; padding-top: 7px; border-top: 1px solid var(--separator); }
  header + section { border-top: 0; margin-top: 0; }
  footer, .columns, .list-item, tr { break-inside: avoid; }
  .row { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; }
  .row > :last-child { flex: none; }
  .value { font-size: 15px; }
  .large-value { font-size: 26px; line-height: 1.15; letter-spacing: -0.02em; }
  .columns { display: flex; align-items: flex-start; gap: ${COLUMN_GAP}px; }
  .columns > * { flex: 1; min-width: 0; }
  .extremes { flex: 0.75; }
  .medications { display: grid; grid-template-columns: 1fr 1fr; column-gap: ${COLUMN_GAP}px; }
  .medications > *, .extremes > * + *, .last-week { margin-top: 4px; }
  .change { display: inline-block; margin-top: 1px; margin-right: 8px; }
  .change-date { white-space: nowrap; }

  .chart { display: block; width: 100%; height: auto; overflow: visible; }
  .legend svg { width: 9px; height: 9px; margin: 0 1px -1px 7px; }
  .marker {
    display: inline-block; width: 13px; border-radius: 7px; text-align: center;
    font: bold 9px/13px Helvetica, Arial, sans-serif;
    color: var(--surface); background: var(--medication);
  }

  .page { break-before: page; }
  table { width: 100%; margin: 4px 0 8px; border-collapse: collapse; font-size: 11px; }
  th, td { padding: 4.5px 6px; text-align: left; vertical-align: top; white-space: nowrap; }
  thead th { border-bottom: 1px solid var(--muted); }
  tbody tr:nth-child(even) { background: var(--background); }
  .days { font-variant-numeric: tabular-nums; }
  .days tr > :nth-child(n + 5) { text-align: right; }
  .pressure { display: inline-block; min-width: 44px; }
  .notes { padding-top: 18px; break-inside: avoid; }
  td.note { width: 100%; white-space: pre-line; }
`;

export function renderStyles(colors: PrintColors): Markup {
  const variables = colors.map(({ name, value }) => `--${name}: ${value};`).join(' ');
  return { source: `<style>:root { ${variables} } ${RULES}</style>` };
}
