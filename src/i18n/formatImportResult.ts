import {
  WRITE_COUNT_KEYS,
  type ImportCounts,
  type ImportResult,
} from '@/domain/health/importResult';
import { i18n } from '.';
import { formatNumber } from './formatNumber';

function formatCounts(
  counts: ImportCounts,
  keys: readonly (keyof ImportCounts)[],
  platformName: string,
): string[] {
  return keys
    .filter((key) => counts[key] > 0)
    .map((key) =>
      i18n.t(`health.result.${key}`, {
        count: counts[key],
        amount: formatNumber(counts[key]),
        platform: platformName,
      }),
    );
}

/** Returns a sentence each for deleted records and skipped samples, if there are any. */
export function formatImportNotes(counts: ImportCounts, platformName: string): string[] {
  return formatCounts(counts, ['deleted', 'skipped'], platformName);
}

/** Says what an import changed ("Imported 2 readings, 7 days of steps"), or why it changed nothing. */
export function formatImportResult({ status, counts }: ImportResult, platformName: string): string {
  const items = formatCounts(counts, WRITE_COUNT_KEYS, platformName).join(', ');
  const sentences: string[] = items ? [i18n.t('health.result.imported', { items })] : [];
  sentences.push(...formatImportNotes(counts, platformName));
  if (status !== 'connected' && status !== 'partlyGranted') {
    sentences.push(i18n.t(`health.statuses.${status}.title`, { platform: platformName }));
  }
  return sentences.join('. ') || i18n.t('health.result.nothingNew', { platform: platformName });
}
