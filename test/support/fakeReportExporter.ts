import type { ReportExporter } from '@/platform/sharing/reportExporter';

export class FakeReportExporter implements ReportExporter {
  readonly imageBytes = new Uint8Array([137, 80, 78, 71]);
  readonly sharePdf = jest.fn(async (_html: string, _fileName: string) => {});
  readonly captureImage = jest.fn(async () => this.imageBytes);
}
