import { i18n } from '@/i18n';
import type { Measurement } from '@/services/measurement.service';

/** Returns "Typed", "Voice", or the app from which a measurement was imported. */
export function formatSource({ source, sourceName }: Measurement): string {
  return sourceName
    ? i18n.t('bloodPressure.measurement.importedFrom', { source: sourceName })
    : i18n.t(`bloodPressure.measurement.sources.${source}`);
}
