import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { useColor } from '@/hooks/useColor';
import { formatPercent, MISSING_VALUE } from '@/i18n/formatNumber';

const WIDTH = 128;
const HEIGHT = 112;
const STROKE_WIDTH = 12;
const CENTER = WIDTH / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
/** In radians, clockwise from the positive x axis. */
const START_ANGLE = 0.75 * Math.PI;
const FULL_SWEEP = 1.5 * Math.PI;

function formatPoint(angle: number): string {
  return `${CENTER + RADIUS * Math.cos(angle)} ${CENTER + RADIUS * Math.sin(angle)}`;
}

function buildArcPath(ratio: number): string {
  const sweep = ratio * FULL_SWEEP;
  const largeArcFlag = sweep > Math.PI ? 1 : 0;
  return `M ${formatPoint(START_ANGLE)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${formatPoint(START_ANGLE + sweep)}`;
}

/** `ratio` is from 0 to 1, or null when there is no value. */
export function ArcGauge({ ratio }: { ratio: number | null }): ReactElement {
  const trackColor = useColor('fill');
  const arcColor = useColor('accent');
  const strokeProps = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View>
      <View aria-hidden>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d={buildArcPath(1)} stroke={trackColor} {...strokeProps} />
          {ratio !== null && ratio > 0 && (
            <Path d={buildArcPath(ratio)} stroke={arcColor} {...strokeProps} />
          )}
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center pt-3">
        <Text variant="title" maxFontSizeMultiplier={1.1}>
          {ratio === null ? MISSING_VALUE : formatPercent(ratio)}
        </Text>
      </View>
    </View>
  );
}
