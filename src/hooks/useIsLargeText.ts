import { useWindowDimensions } from 'react-native';

/** The width, in dp at the default text size, below which two columns of text no longer fit. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Whether the phone's text size is so large for its screen that columns must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
