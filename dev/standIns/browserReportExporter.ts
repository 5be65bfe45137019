import { captureRef } from 'react-native-view-shot';
import type { ReportExporter } from '@/platform/sharing/reportExporter';

const PRINT_FRAME_ID = 'print-frame';

export const browserReportExporter: ReportExporter = {
  /** A page cannot make a PDF by itself, so this opens the print dialog, which can save one. */
  async sharePdf(html, fileName) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: PRINT_FRAME_ID, title: fileName, srcdoc: html, hidden: true });
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },

  async captureImage(viewRef) {
    const response = await fetch(await captureRef(viewRef, { result: 'data-uri' }));
    return new Uint8Array(await response.arrayBuffer());
  },
};
