import type { Report } from '@/domain/report';
import { i18n } from '@/i18n';
import { renderDailyPages } from './dailyPages';
import { html } from './markup';
import { renderStyles, type PrintColors } from './printStyles';
import { renderSummaryPage } from './summaryPage';

/** Returns the document that becomes the PDF. It refers to no other file, so it prints offline. */
export function renderReportHtml(report: Report, colors: PrintColors): string {
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${i18n.t('report.title')}</title>
        ${renderStyles(colors)}
      </head>
      <body>
        ${renderSummaryPage(report)} ${renderDailyPages(report)}
      </body>
    </html>`.source;
}
