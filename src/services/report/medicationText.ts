import type { Adherence } from '@/domain/adherence';
import type { MedicationSchedule } from '@/domain/records';
import type { Report } from '@/domain/report';
import type { ReportChange, ReportMedication } from '@/domain/reportMedications';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { formatNumber, formatPercent, MISSING_VALUE } from '@/i18n/formatNumber';
import { formatSchedule, formatTimings } from '@/i18n/formatSchedule';
import { joinDetails } from '@/i18n/joinDetails';
import type { Figure } from './figure';

/** The changes of one date. `marker` is the number that the date has in the pressure chart. */
export interface MarkedChanges {
  marker: string;
  date: string;
  descriptions: string[];
}

function describeRegimen(regimen: MedicationSchedule): string {
  const schedule = formatSchedule(regimen);
  if (regimen.frequency === 'asNeeded') return schedule;
  return i18n.t('report.regimen', { schedule, timings: formatTimings(regimen.timings) });
}

function describeChange({ kind, medication, schedule, previousSchedule }: ReportChange): string {
  return i18n.t(`report.changes.${kind}`, {
    name: medication.name,
    regimen: describeRegimen(schedule),
    previousRegimen: previousSchedule ? describeRegimen(previousSchedule) : MISSING_VALUE,
  });
}

export function describeMedicationChanges({ charts, medicationChanges }: Report): MarkedChanges[] {
  return charts.pressureAndPulse.markedDates.map((date, index) => ({
    marker: formatNumber(index + 1),
    date: formatDate(date, 'monthDay'),
    descriptions: medicationChanges.filter((change) => change.date === date).map(describeChange),
  }));
}

function formatRatio(adherence: Adherence | null): string {
  const ratio = adherence?.ratio ?? null;
  return ratio === null ? MISSING_VALUE : formatPercent(ratio);
}

function describeTakenDoses({ takenCount, dueCount }: Adherence): string | null {
  return dueCount > 0 ? i18n.t('report.dosesTaken', { takenCount, dueCount }) : null;
}

export function describeAdherence(adherence: Adherence): Figure {
  const { skippedCount, missedCount } = adherence;
  return {
    label: i18n.t('report.adherence'),
    value: formatRatio(adherence),
    detail: joinDetails(
      describeTakenDoses(adherence) ?? i18n.t('report.noDosesDue'),
      skippedCount > 0 && i18n.t('medications.adherence.skipped', { count: skippedCount }),
      missedCount > 0 && i18n.t('medications.adherence.missed', { count: missedCount }),
    ),
  };
}

export function describeMedication({
  medication,
  schedule,
  adherence,
  asNeededDoseCount,
}: ReportMedication): Figure {
  return {
    label: medication.name,
    value: formatRatio(adherence),
    detail: joinDetails(
      schedule?.stopped && i18n.t('medications.changes.stopped'),
      schedule && describeRegimen(schedule),
      adherence && describeTakenDoses(adherence),
      asNeededDoseCount > 0 && i18n.t('report.asNeededDoseCount', { count: asNeededDoseCount }),
    ),
  };
}
