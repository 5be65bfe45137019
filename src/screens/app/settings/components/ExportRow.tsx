import { delay } from 'es-toolkit/promise';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/List';
import { useShowToast } from '@/hooks/useShowToast';
import { reportError } from '@/platform/dependencies';
import { shareExport } from '@/services/export/export.service';

/** Building the file blocks the JavaScript thread, so the row must show its progress text first. */
const RENDER_DELAY_MS = 50;

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportRecords(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      await delay(RENDER_DELAY_MS);
      await shareExport();
    } catch (error) {
      reportError(error);
      showToast(t('settings.export.failed'));
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      leading={<IconTile icon={Download} />}
      title={t('settings.export.title')}
      description={t(isExporting ? 'settings.export.preparing' : 'settings.export.description')}
      onPress={() => void exportRecords()}
    />
  );
}
