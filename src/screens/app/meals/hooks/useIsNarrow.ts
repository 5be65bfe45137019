import { useWindowDimensions } from 'react-native';

/** The width, in dp at the default text size, that a row of five figures or a meal row needs. */
const MIN_FULL_ROW_WIDTH = 360;

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_ROW_WIDTH;
}
