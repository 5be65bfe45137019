import { chunk } from 'es-toolkit/array';
import { getReadingPeriod, type DayPeriod } from '@/domain/bloodPressure';
import type { BpReading } from '@/domain/records';
import type { Report, ReportDay } from '@/domain/report';
import { i18n } from '@/i18n';
import { formatDate, formatDateRange } from '@/i18n/formatDate';
import { formatPressure, MISSING_VALUE } from '@/i18n/formatNumber';
import { formatMeanPressure, formatValue } from '../graphs/chartText';
import { html, type Markup } from './markup';
import { formatReadingTime } from './reportText';

/** iOS does not repeat a table's header after a page break, so each page has its own table. */
const DAYS_PER_PAGE = 31;
const PERIODS = ['morning', 'daytime', 'evening'] as const;
const DAY_COLUMNS = ['date', ...PERIODS, 'doses', 'salt', 'weight', 'steps'] as const;
const NOTE_COLUMNS = ['time', 'reading', 'note'] as const;

function renderPeriodCell(day: ReportDay, period: DayPeriod): Markup {
  const mean = day.meanPressure[period];
  if (!mean) return html`<td>${MISSING_VALUE}</td>`;

  const readings = day.readings.filter((reading) => getReadingPeriod(reading).period === period);
  const marks = [
    readings.some((reading) => reading.irregularPulse) &&
      html`<b>${i18n.t('report.table.irregularMark')}</b>`,
    readings.length > 1 &&
      html` <span class="muted"
        >${i18n.t('report.table.repeatMark', { readingCount: readings.length })}</span
      >`,
  ];
  return html`<td>
    <b class="pressure">${formatMeanPressure(mean)}</b> ${formatValue('pulse', mean.pulse)}${marks}
  </td>`;
}

function renderDayRow(day: ReportDay): Markup {
  const { takenCount, dueCount } = day.adherence;
  const doses =
    dueCount > 0 ? i18n.t('report.table.doseCounts', { takenCount, dueCount }) : MISSING_VALUE;
  return html`<tr>
    <td>${formatDate(day.date, 'weekdayMonthDay')}</td>
    ${PERIODS.map((period) => renderPeriodCell(day, period))}
    <td>${doses}</td>
    <td>${formatValue('salt', day.saltG)}</td>
    <td>${formatValue('weight', day.weightKg)}</td>
    <td>${formatValue('steps', day.steps)}</td>
  </tr>`;
}

function renderDayPage(report: Report, days: ReportDay[]): Markup {
  return html`<div class="page">
    <header>
      <div class="row">
        <h1>${i18n.t('report.table.title')}</h1>
        <h2>${formatDateRange(report.range, 'monthDayYear')}</h2>
      </div>
      <h2>${report.profile.name}</h2>
    </header>
    <table class="days">
      <thead>
        <tr>
          ${DAY_COLUMNS.map((column) => html`<th>${i18n.t(`report.table.${column}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${days.map(renderDayRow)}
      </tbody>
    </table>
    <small>${i18n.t('report.table.key')}</small>
  </div>`;
}

function renderNoteRow(reading: BpReading): Markup {
  return html`<tr>
    <td>${formatReadingTime(reading)}</td>
    <td><b>${formatPressure(reading)}</b></td>
    <td class="note">${reading.note}</td>
  </tr>`;
}

function renderNotes(report: Report, readings: BpReading[]): Markup {
  return html`<div class="notes">
    <h2>${i18n.t('report.notes.title')}</h2>
    <small>${report.profile.name}</small>
    <table>
      <thead>
        <tr>
          ${NOTE_COLUMNS.map((column) => html`<th>${i18n.t(`report.notes.${column}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${readings.map(renderNoteRow)}
      </tbody>
    </table>
  </div>`;
}

/** Renders the daily table, then the notes of the readings. */
export function renderDailyPages(report: Report): Markup {
  const pages = chunk(report.days, DAYS_PER_PAGE).map((days) => renderDayPage(report, days));
  const notedReadings = report.days
    .flatMap((day) => day.readings)
    .filter(({ note }) => note !== null);
  return html`${pages} ${notedReadings.length > 0 && renderNotes(report, notedReadings)}`;
}
