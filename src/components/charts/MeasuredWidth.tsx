import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface MeasuredWidthProps {
  /** Reserves room until the width is known. */
  minHeight: number;
  children: (width: number) => ReactNode;
}

/** Fills its parent's width and passes that width to `children`. */
export function MeasuredWidth({ minHeight, children }: MeasuredWidthProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View style={{ minHeight }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && children(width)}
    </View>
  );
}
