import { act, screen } from '@testing-library/react-native';
import { pickDateTime, pressControl, renderApp } from '@test/support/renderApp';
import { startTestApp } from '@test/support/testApp';

async function openReportTab() {
  const app = await startTestApp({ now: '2027-05-30T09:00:00Z' });
  await renderApp();
  await pressControl('Report', 'tab');
  return app;
}

async function shareReport(buttonName) {
  await pressControl('Open report');
  await pressControl(buttonName);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

it('refuses a period of more than 90 days', async () => {
  await openReportTab();

  await pressControl(/^From:/);
  await pickDateTime(new Date('2027-03-01T12:00:00Z'));

  expect(screen.getByText('Choose up to 90 days. This period has 91.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open report' })).toBeDisabled();
});

it('shares the PDF under a name with its dates', async () => {
  const app = await openReportTab();

  await shareReport('Share PDF');

  expect(app.reportExporter.sharePdf).toHaveBeenCalledWith(
    expect.stringContaining('Test Patient'),
    'Saltline-report-2027-05-01-to-2027-05-30.pdf',
  );
});

it('shares the captured image', async () => {
  const app = await openReportTab();

  await shareReport('Share image');

  expect(app.fileSharer.shareFile).toHaveBeenCalledWith({
    fileName: 'Saltline-report-2027-05-01-to-2027-05-30.png',
    mimeType: 'image/png',
    bytes: app.reportExporter.imageBytes,
  });
});

it('allows one share at a time', async () => {
  const app = await openReportTab();
  app.reportExporter.sharePdf.mockReturnValue(new Promise(() => {}));

  await shareReport('Share PDF');

  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
});

it('returns to the report with a message when the capture fails', async () => {
  const app = await openReportTab();
  app.reportExporter.captureImage.mockRejectedValue(new Error('out of memory'));

  await shareReport('Share image');

  expect(screen.getAllByText(/^Could not share the image/)).not.toHaveLength(0);
  expect(screen.queryByText('Preparing the image…')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});
