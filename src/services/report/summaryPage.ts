import type { Report } from '@/domain/report';
import { i18n } from '@/i18n';
import { renderChart, renderLegend } from './chartSvg';
import type { Figure } from './figure';
import { html, type Markup } from './markup';
import type { MarkedChanges } from './medicationText';
import { COLUMN_GAP, PAGE_WIDTH } from './printStyles';
import { describeReport, type AverageText } from './reportText';

const COLUMN_WIDTH = (PAGE_WIDTH - COLUMN_GAP) / 2;
/** With more medications or changes than this, the charts are lower to keep to one page. */
const MAX_REGULAR_LIST_LENGTH = 4;
const PLOT_HEIGHTS = {
  regular: { pressure: 124, salt: 80, weight: 46 },
  compact: { pressure: 92, salt: 68, weight: 36 },
};

function renderAverage({ label, value, detail, unitAndPulse, lastWeek }: AverageText): Markup {
  const lastWeekLines =
    lastWeek &&
    html`<p class="last-week">${lastWeek.label} <b>${lastWeek.value}</b></p>
      <small>${lastWeek.detail}</small>`;
  return html`<div>
    <h2>${label}</h2>
    <p><b class="large-value">${value}</b> ${unitAndPulse}</p>
    <small>${detail}</small>
    ${lastWeekLines}
  </div>`;
}

function renderListItem({ label, value, detail }: Figure): Markup {
  return html`<div class="list-item">
    <p class="row"><b>${label}</b><b>${value}</b></p>
    <small>${detail}</small>
  </div>`;
}

function renderHeading({ label, value, detail }: Figure): Markup {
  return html`<div class="row">
      <h2>${label}</h2>
      <b class="value">${value}</b>
    </div>
    <small>${detail}</small>`;
}

function renderChanges({ marker, date, descriptions }: MarkedChanges): Markup {
  return html`<span class="change"
    ><span class="change-date"><span class="marker">${marker}</span> <b>${date}</b></span>
    ${descriptions.join('; ')}</span
  > `;
}

export function renderSummaryPage(report: Report): Markup {
  const text = describeReport(report);
  const { pressureAndPulse, salt, weight } = report.charts;
  const listLength = Math.max(report.medications.length, report.medicationChanges.length);
  const plotHeights = PLOT_HEIGHTS[listLength > MAX_REGULAR_LIST_LENGTH ? 'compact' : 'regular'];
  return html`
    <header>
      <div class="row">
        <h1>${i18n.t('report.title')}</h1>
        <h2>${text.period}</h2>
      </div>
      <h2>${text.name}</h2>
      <div class="row"><span>${text.profile}</span><small>${text.createdOn}</small></div>
    </header>
    <section class="columns">
      ${text.averages.map(renderAverage)}
      <div class="extremes">${text.extremes.map(renderListItem)}</div>
    </section>
    <section>
      <div class="row">
        <h2>${i18n.t('report.pressureChart')}</h2>
        ${renderLegend(pressureAndPulse)}
      </div>
      <small>${text.pressureChartDetail}</small>
      ${renderChart(pressureAndPulse, PAGE_WIDTH, plotHeights.pressure)}
      <p>${text.medicationChanges.map(renderChanges)}</p>
    </section>
    <section>
      ${renderHeading(text.adherence)}
      <div class="medications">${text.medications.map(renderListItem)}</div>
    </section>
    <section class="columns">
      <div>
        ${renderHeading(text.salt)} ${renderChart(salt, COLUMN_WIDTH, plotHeights.salt)}
        ${renderLegend(salt)}
      </div>
      <div>
        ${renderHeading(text.weight)} ${renderChart(weight, COLUMN_WIDTH, plotHeights.weight)}
        <section>${renderHeading(text.steps)}</section>
      </div>
    </section>
    <footer>
      <small>${text.method} <b>${i18n.t('common.disclaimer')}</b></small>
    </footer>
  `;
}
