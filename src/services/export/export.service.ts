import { mapValues } from 'es-toolkit/object';
import { strToU8, zipSync } from 'fflate';
import { toLocalDate } from '@/domain/localDate';
import { locale } from '@/i18n/locale';
import { getDependencies } from '@/platform/dependencies';
import { getRecords } from '@/stores/record.store';
import { useDeviceAccountStore } from '@/stores/session.store';
import { formatCsv } from './csv';
import { buildExportTables, type RecordsByType } from './exportTables';

const JSON_FORMAT_VERSION = 1;

function readAllRecords(): RecordsByType {
  return {
    profile: getRecords('profile').listAll(),
    bpReading: getRecords('bpReading').listAll(),
    meal: getRecords('meal').listAll(),
    weightEntry: getRecords('weightEntry').listAll(),
    stepDay: getRecords('stepDay').listAll(),
    medication: getRecords('medication').listAll(),
    medicationSchedule: getRecords('medicationSchedule').listAll(),
    doseLog: getRecords('doseLog').listAll(),
  };
}

/** Opens the share sheet with a zip of all the records on this phone, synced or not. */
export async function shareExport(): Promise<void> {
  const now = new Date();
  const records = readAllRecords();
  const { account } = useDeviceAccountStore.getState();
  const json = { formatVersion: JSON_FORMAT_VERSION, exportedAt: now, account, records };
  const textsByFileName = {
    ...mapValues(buildExportTables(records, now), (rows) => formatCsv(rows, locale)),
    'records.json': JSON.stringify(json),
  };
  await getDependencies().fileSharer.shareFile({
    fileName: `saltline-export-${toLocalDate(now)}.zip`,
    mimeType: 'application/zip',
    bytes: zipSync(mapValues(textsByFileName, (text) => strToU8(text))),
  });
}
