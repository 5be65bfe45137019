import type { ReportExporter } from './reportExporter';

export const nativeReportExporter: ReportExporter = {};
