import { delay } from 'es-toolkit/promise';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useCSSVariable } from 'uniwind';
import type { Report } from '@/domain/report';
import { useShowToast } from '@/hooks/useShowToast';
import { getDependencies, reportError } from '@/platform/dependencies';
import { PRINT_COLOR_NAMES, type PrintColors } from '@/services/report/printStyles';
import { shareReportImage, shareReportPdf } from '@/services/report/reportSharing.service';

/** Time for the native views to redraw in the light theme after React has committed it. */
const REDRAW_DELAY_MS = 200;

export type ShareFormat = 'image' | 'pdf';

interface ReportSharing {
  /** The view that becomes the image. */
  contentRef: RefObject<View | null>;
  /** The format that is being prepared or shared. */
  activeFormat: ShareFormat | null;
  /** While true, the view must be in the light theme. */
  isCapturing: boolean;
  shareReport: (format: ShareFormat) => Promise<void>;
}

function usePrintColors(): PrintColors {
  const values = useCSSVariable(PRINT_COLOR_NAMES.map((name) => `--color-${name}`));
  return PRINT_COLOR_NAMES.map((name, index) => ({ name, value: String(values[index]) }));
}

/** React commits a state change from a press before the next frame. */
async function waitForRedraw(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await delay(REDRAW_DELAY_MS);
}

/** Must be called in the light theme's scope, from which the PDF takes its colours. */
export function useReportSharing(report: Report): ReportSharing {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const printColors = usePrintColors();
  const contentRef = useRef<View>(null);
  const [activeFormat, setActiveFormat] = useState<ShareFormat | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  async function shareImage(): Promise<void> {
    setIsCapturing(true);
    await waitForRedraw();
    const { reportExporter } = getDependencies();
    const bytes = await reportExporter
      .captureImage(contentRef)
      .finally(() => setIsCapturing(false));
    await shareReportImage(report, bytes);
  }

  async function shareReport(format: ShareFormat): Promise<void> {
    setActiveFormat(format);
    try {
      if (format === 'image') await shareImage();
      else await shareReportPdf(report, printColors);
    } catch (error) {
      reportError(error);
      showToast(t(`report.shareFailed.${format}`));
    }
    setActiveFormat(null);
  }

  return { contentRef, activeFormat, isCapturing, shareReport };
}
