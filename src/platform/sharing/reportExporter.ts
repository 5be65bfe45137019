export type ReportExporter = object;
