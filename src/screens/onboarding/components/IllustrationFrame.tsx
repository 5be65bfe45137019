import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';

interface IllustrationFrameProps {
  /** `IllustrationLabel` elements, drawn above the shapes. */
  labels: ReactNode;
  /** SVG shapes in a 350 by 350 view box. */
  children: ReactNode;
}

export function IllustrationFrame({ labels, children }: IllustrationFrameProps): ReactElement {
  const startColor = useColor('brand-light');
  const endColor = useColor('brand-dark');
  return (
    <View className="flex-1 overflow-hidden rounded-4xl">
      <Svg width="100%" height="100%" viewBox="0 0 350 350">
        <Defs>
          <LinearGradient id="illustrationBackground" x1="0" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={350} height={350} fill="url(#illustrationBackground)" />
        <Circle cx={300} cy={30} r={130} fill="white" opacity={0.08} />
        <Circle cx={300} cy={30} r={76} fill="white" opacity={0.08} />
        {children}
      </Svg>
      {labels}
    </View>
  );
}
