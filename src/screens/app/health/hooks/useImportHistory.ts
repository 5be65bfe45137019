import { useTranslation } from 'react-i18next';
import type { ImportCounts } from '@/domain/health/importResult';
import { toLocalDate } from '@/domain/localDate';
import { toClockTime } from '@/domain/localTime';
import { formatRelativeDateTime } from '@/i18n/formatDate';
import { useToday } from '@/stores/clock.store';
import { useHealthImportStore } from '@/stores/health.store';

interface ImportHistory {
  lastCheckedText: string | null;
  lastImport: { timeText: string; counts: ImportCounts } | null;
}

export function useImportHistory(): ImportHistory {
  const { t } = useTranslation();
  const today = useToday();
  const { lastCheckedAt, lastImport } = useHealthImportStore();

  function formatInstant(text: string): string {
    const instant = new Date(text);
    return formatRelativeDateTime(
      { date: toLocalDate(instant), time: toClockTime(instant) },
      today,
    );
  }

  return {
    lastCheckedText:
      lastCheckedAt && t('health.lastChecked', { time: formatInstant(lastCheckedAt) }),
    lastImport: lastImport && {
      timeText: formatInstant(lastImport.importedAt),
      counts: lastImport.counts,
    },
  };
}
