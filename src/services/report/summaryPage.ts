import type { Report } from '@/domain/report';
import { i18n } from '@/i18n';
import { renderChart, renderLegend } from './chartSvg';
import type { Figure } from './figure';
import { html, type Markup } from './markup';
import type { MarkedChanges } from './medicationText';
import { PAGE_WIDTH } from './printStyles';
import { describeReport, type AverageText } from './reportText';

const COLUMN_WIDTH = 295;
/** With more medication changes than this, the charts are lower to keep to one page. */
const MAX_REGULAR_CHANGE_COUNT = 2;
const PLOT_HEIGHTS = {
  regular: { pressure: 116, salt: 60, weight: 42 },
  compact: { pressure: 96, salt: 54, weight: 36 },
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
  const isCompact = report.medicationChanges.length > MAX_REGULAR_CHANGE_COUNT;
  const plotHeights = PLOT_HEIGHTS[isCompact ? 'compact' : 'regular'];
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
    <section class="columns">
      <div class="medications">
        ${renderHeading(text.adherence)} ${text.medications.map(renderListItem)}
      </div>
      <div>
        ${renderHeading(text.salt)} ${renderChart(salt, COLUMN_WIDTH, plotHeights.salt)}
        ${renderLegend(salt)}
        <section>
          ${renderHeading(text.weight)} ${renderChart(weight, COLUMN_WIDTH, plotHeights.weight)}
        </section>
        <section>${renderHeading(text.steps)}</section>
      </div>
    </section>
    <footer>
      <small>${text.method} <b>${i18n.t('common.disclaimer')}</b></small>
    </footer>
  `;
}
