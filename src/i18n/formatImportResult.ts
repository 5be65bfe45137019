import type { ImportCounts, ImportResult } from '@/domain/health/importResult';
import { i18n } from '.';
import { formatNumber } from './formatNumber';

/** Returns one line for each kind of change, such as "Imported 2 readings, 7 days of steps". */
export function formatImportCounts(counts: ImportCounts, platformName: string): string[] {
  function formatCounts(keys: (keyof ImportCounts)[]): string[] {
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

  const items = formatCounts(['readings', 'weights', 'stepDays']).join(', ');
  const otherLines = formatCounts(['deleted', 'skipped']);
  return items ? [i18n.t('health.result.imported', { items }), ...otherLines] : otherLines;
}

/** Says what an import changed, or why it changed nothing. */
export function formatImportResult({ status, counts }: ImportResult, platformName: string): string {
  const lines = formatImportCounts(counts, platformName);
  if (status !== 'connected' && status !== 'partlyGranted') {
    lines.push(i18n.t(`health.statuses.${status}.title`, { platform: platformName }));
  }
  return lines.join('. ') || i18n.t('health.result.nothingNew', { platform: platformName });
}
