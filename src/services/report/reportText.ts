import {
  EVENING_START,
  MORNING_END,
  MORNING_START,
  type PeriodAverage,
} from '@/domain/bloodPressure';
import type { Chart } from '@/domain/chart';
import type { LocalDate } from '@/domain/localDate';
import { getRecordedDateTime } from '@/domain/localTime';
import { computeAge } from '@/domain/profile';
import type { BpReading } from '@/domain/records';
import type { Report } from '@/domain/report';
import { i18n } from '@/i18n';
import { formatDate, formatDateRange, formatTime } from '@/i18n/formatDate';
import { formatNumber, formatQuantity, formatWeight, MISSING_VALUE } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';
import { describeHeadline, formatMeanPressure } from '../graphs/chartText';
import type { Figure } from './figure';
import {
  describeAdherence,
  describeMedication,
  describeMedicationChanges,
  type MarkedChanges,
} from './medicationText';

export interface AverageText extends Figure {
  period: 'morning' | 'evening';
  /** "mmHg · Pulse 70", or null without readings. */
  unitAndPulse: string | null;
  lastWeek: Figure | null;
}

/** Every text of the report's summary. The screen and the PDF only arrange it. */
export interface ReportText {
  name: string;
  profile: string;
  period: string;
  averages: AverageText[];
  extremes: Figure[];
  pressureChartDetail: string;
  medicationChanges: MarkedChanges[];
  adherence: Figure;
  medications: Figure[];
  salt: Figure;
  weight: Figure;
  steps: Figure;
  method: string;
  createdOn: string;
}

function describeProfile({ profile, weightKg, createdOn }: Report): string {
  return joinDetails(
    i18n.t('report.sexAndAge', {
      sex: i18n.t(`profile.sexes.${profile.sex}`),
      age: formatNumber(computeAge(profile.birthDate, createdOn)),
    }),
    i18n.t('report.birthDate', { date: formatDate(profile.birthDate, 'monthDayYear') }),
    formatQuantity(profile.heightCm, 'cm', 1),
    formatWeight(weightKg),
    i18n.t('report.activity', { level: i18n.t(`profile.activityLevels.${profile.activityLevel}`) }),
  );
}

function describeAverage(label: string, average: PeriodAverage | null): Figure {
  const detail = average
    ? i18n.t('report.readingsOnDays', {
        readings: i18n.t('report.readingCount', { count: average.readingCount }),
        days: i18n.t('graphs.dayCount', { count: average.dayCount }),
      })
    : i18n.t('report.noReadings');
  return { label, value: formatMeanPressure(average), detail };
}

function describeUnitAndPulse({ pulse }: PeriodAverage): string {
  return joinDetails(
    i18n.t('common.units.mmHg'),
    pulse !== null && i18n.t('report.pulse', { pulse: formatNumber(pulse) }),
  );
}

function describePeriodAverage(
  { averages, lastWeekAverages }: Report,
  period: AverageText['period'],
): AverageText {
  const average = averages[period];
  return {
    period,
    ...describeAverage(i18n.t(`report.averages.${period}`), average),
    unitAndPulse: average && describeUnitAndPulse(average),
    lastWeek:
      average &&
      lastWeekAverages &&
      describeAverage(i18n.t('report.lastWeek'), lastWeekAverages[period]),
  };
}

export function formatReadingTime({ measuredAt, utcOffsetMinutes }: BpReading): string {
  const { date, time } = getRecordedDateTime(measuredAt, utcOffsetMinutes);
  return i18n.t('common.dateAndTime', {
    date: formatDate(date, 'monthDay'),
    time: formatTime(time),
  });
}

function describeReading(label: string, reading: BpReading): Figure {
  return { label, value: formatMeanPressure(reading), detail: formatReadingTime(reading) };
}

function describeIrregularPulse({ irregularCount, rhythmCheckCount }: Report): Figure {
  const label = i18n.t('report.irregularPulse');
  if (rhythmCheckCount === 0)
    return { label, value: MISSING_VALUE, detail: i18n.t('report.notRecorded') };
  const readings = i18n.t('report.readingCount', { count: rhythmCheckCount });
  return {
    label,
    value: formatNumber(irregularCount),
    detail: i18n.t('report.ofReadings', { readings }),
  };
}

function describeExtremes(report: Report): Figure[] {
  if (!report.highestReading || !report.lowestReading) return [];
  return [
    describeReading(i18n.t('report.highest'), report.highestReading),
    describeReading(i18n.t('report.lowest'), report.lowestReading),
    describeIrregularPulse(report),
  ];
}

function describeChartFigure(label: string, chart: Chart, today: LocalDate): Figure {
  const headline = describeHeadline(chart, today);
  if (!headline) return { label, value: MISSING_VALUE, detail: i18n.t('graphs.noRecords') };
  return {
    label,
    value: headline.figure,
    detail: joinDetails(headline.coverage, headline.detail),
  };
}

function describeMethod({ hiddenReadingCount }: Report): string {
  return i18n.t('report.method', {
    morningStart: formatTime(MORNING_START),
    morningEnd: formatTime(MORNING_END),
    eveningStart: formatTime(EVENING_START),
    hiddenReadings: i18n.t('report.hiddenReadingCount', { count: hiddenReadingCount }),
  });
}

export function describeReport(report: Report): ReportText {
  const { salt, weight, steps } = report.charts;
  return {
    name: report.profile.name,
    profile: describeProfile(report),
    period: i18n.t('report.period', {
      range: formatDateRange(report.range, 'monthDayYear'),
      length: i18n.t('graphs.dayCount', { count: report.days.length }),
    }),
    averages: [describePeriodAverage(report, 'morning'), describePeriodAverage(report, 'evening')],
    extremes: describeExtremes(report),
    pressureChartDetail: i18n.t(
      report.readingCount > 0 ? 'report.pressureChartNote' : 'graphs.noRecords',
    ),
    medicationChanges: describeMedicationChanges(report),
    adherence: describeAdherence(report.adherence),
    medications: report.medications.map(describeMedication),
    salt: describeChartFigure(i18n.t('report.salt'), salt, report.createdOn),
    weight: describeChartFigure(i18n.t('report.weight'), weight, report.createdOn),
    steps: describeChartFigure(i18n.t('report.steps'), steps, report.createdOn),
    method: describeMethod(report),
    createdOn: i18n.t('report.createdOn', { date: formatDate(report.createdOn, 'monthDayYear') }),
  };
}
