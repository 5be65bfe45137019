export class FakeReportExporter {}
