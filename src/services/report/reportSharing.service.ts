import type { Report } from '@/domain/report';
import { i18n } from '@/i18n';
import { getDependencies } from '@/platform/dependencies';
import type { SharedFile } from '@/platform/sharing/fileSharer';
import type { PrintColors } from './printStyles';
import { renderReportHtml } from './reportHtml';

function getFileName({ range }: Report, extension: string): string {
  return `${i18n.t('report.fileName', { start: range.start, end: range.end })}.${extension}`;
}

export function shareReportPdf(report: Report, colors: PrintColors): Promise<void> {
  const { reportExporter } = getDependencies();
  return reportExporter.sharePdf(renderReportHtml(report, colors), getFileName(report, 'pdf'));
}

export function shareReportImage(report: Report, bytes: SharedFile['bytes']): Promise<void> {
  const { fileSharer } = getDependencies();
  return fileSharer.shareFile({
    fileName: getFileName(report, 'png'),
    mimeType: 'image/png',
    bytes,
  });
}
