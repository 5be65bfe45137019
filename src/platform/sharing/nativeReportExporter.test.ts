import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { captureRef } from 'react-native-view-shot';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeReportExporter } from './nativeReportExporter';

const PDF_URI = 'file:///cache/Print/1.pdf';
const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);
const mockFiles = new Map();

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('./nativeFileSharer', () => ({ nativeFileSharer: { shareFile: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    bytes: async () => mockFiles.get(uri),
    delete: () => mockFiles.delete(uri),
  })),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(getLocales).mockReturnValue([{ regionCode: 'US' }]);
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockFiles.set(PDF_URI, PDF_BYTES);
    return { uri: PDF_URI, numberOfPages: 2 };
  });
});

it('shares the printed bytes under the given file name', async () => {
  await nativeReportExporter.sharePdf('<p>Report</p>', 'report.pdf');

  expect(nativeFileSharer.shareFile).toHaveBeenLastCalledWith({
    fileName: 'report.pdf',
    mimeType: 'application/pdf',
    bytes: PDF_BYTES,
  });
});

it('deletes the file that expo-print wrote', async () => {
  await nativeReportExporter.sharePdf('<p>Report</p>', 'report.pdf');

  expect(mockFiles.size).toBe(0);
});

it.each([
  ['US', { width: 612, height: 792 }],
  ['GB', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
])('prints in region %s on paper of %j points', async (regionCode, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }]);

  await nativeReportExporter.sharePdf('<p>Report</p>', 'report.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expected));
});

it('rejects when printing has not finished after 30 seconds', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));

  const result = nativeReportExporter.sharePdf('<p>Report</p>', 'report.pdf');
  jest.advanceTimersByTime(30_000);

  await expect(result).rejects.toThrow('timed out');
});

it('decodes the captured image from base64', async () => {
  jest.mocked(captureRef).mockResolvedValue('iVBORw==');

  const bytes = await nativeReportExporter.captureImage({ current: null });

  expect([...bytes]).toEqual([137, 80, 78, 71]);
});
