import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Chart } from '@/domain/chart';
import { useColor } from '@/hooks/useColor';
import { LEGEND_SYMBOL_PATHS, LEGEND_SYMBOL_SIZE } from '@/services/graphs/chartGeometry';
import { listLegendItems, type LegendItem } from '@/services/graphs/chartText';
import { Text } from '../Text';

function LegendEntry({ symbol, color, label }: LegendItem): ReactElement {
  const fill = useColor(color);
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View aria-hidden>
        <Svg width={LEGEND_SYMBOL_SIZE} height={LEGEND_SYMBOL_SIZE}>
          <Path d={LEGEND_SYMBOL_PATHS[symbol]} fill={fill} />
        </Svg>
      </View>
      <Text variant="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function ChartLegend({ chart }: { chart: Chart }): ReactElement | null {
  const items = listLegendItems(chart);
  if (items.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-0.5">
      {items.map((item) => (
        <LegendEntry key={item.label} {...item} />
      ))}
    </View>
  );
}
