import { useTranslation } from 'react-i18next';
import { toLocalDate } from '@/domain/localDate';
import { toClockTime } from '@/domain/localTime';
import { useHealthPlatform } from '@/hooks/useHealthPlatform';
import { formatRelativeDateTime } from '@/i18n/formatDate';
import { formatImportCounts } from '@/i18n/formatImportResult';
import { useToday } from '@/stores/clock.store';
import { useHealthImportStore } from '@/stores/health.store';

interface ImportHistory {
  lastCheckedText: string | null;
  lastImport: { timeText: string; lines: string[] } | null;
}

export function useImportHistory(): ImportHistory {
  const { t } = useTranslation();
  const today = useToday();
  const { platformName } = useHealthPlatform();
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
      lines: formatImportCounts(lastImport.counts, platformName),
    },
  };
}
