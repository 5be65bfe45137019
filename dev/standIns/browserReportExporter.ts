export const browserReportExporter = {};
