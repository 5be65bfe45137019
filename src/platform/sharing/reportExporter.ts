import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { SharedFile } from './fileSharer';

/** iOS takes the page margin as an option; Android reads it from the document's `@page` rule. */
export const PAGE_MARGIN_POINTS = 36;

export interface ReportExporter {
  /** Prints `html` on the paper size of the phone's region, and opens the share sheet for it. */
  sharePdf(html: string, fileName: string): Promise<void>;
  /** Returns a PNG of the whole view, also where it is scrolled out of sight or covered. */
  captureImage(viewRef: RefObject<View | null>): Promise<SharedFile['bytes']>;
}
