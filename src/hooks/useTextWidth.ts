import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 280;
const MIN_FULL_ROW_WIDTH = 360;

/** Returns the screen width in dp, divided by the phone's text scale. */
function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether the phone's text size is so large for its screen that columns must stack. */
export function useIsLargeText(): boolean {
  return useTextWidth() < MIN_TWO_COLUMN_WIDTH;
}

/** Whether a dense row, such as five figures side by side, no longer fits. */
export function useIsNarrow(): boolean {
  return useTextWidth() < MIN_FULL_ROW_WIDTH;
}
