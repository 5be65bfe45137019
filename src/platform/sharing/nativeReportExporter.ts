import { withTimeout } from 'es-toolkit/promise';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { captureRef } from 'react-native-view-shot';
import type { SharedFile } from './fileSharer';
import { nativeFileSharer } from './nativeFileSharer';
import { PAGE_MARGIN_POINTS, type ReportExporter } from './reportExporter';

/** expo-print never settles when its web view fails to load or lay out the document. */
const PRINT_TIMEOUT_MS = 30_000;
const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
/** The regions for which Unicode CLDR gives US Letter as the paper size. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

function getPrintOptions(): FilePrintOptions {
  const usesLetter = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '');
  const margin = PAGE_MARGIN_POINTS;
  return {
    ...(usesLetter ? LETTER_POINTS : A4_POINTS),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android's web view would otherwise apply the phone's text size to the page.
    textZoom: 100,
  };
}

/** The temporary file holds health data, so it is deleted as soon as it has been read. */
async function readAndDeleteFile(uri: string): Promise<SharedFile['bytes']> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const nativeReportExporter: ReportExporter = {
  async sharePdf(html, fileName) {
    const { uri } = await withTimeout(
      () => printToFileAsync({ html, ...getPrintOptions() }),
      PRINT_TIMEOUT_MS,
    );
    const bytes = await readAndDeleteFile(uri);
    await nativeFileSharer.shareFile({ fileName, mimeType: 'application/pdf', bytes });
  },

  async captureImage(viewRef) {
    // Base64, because view-shot's temporary files are outside expo-file-system's directories.
    // Without `useRenderInContext`, iOS returns a blank image for a tall view.
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      useRenderInContext: true,
    });
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};
