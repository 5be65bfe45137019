import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChartLabel } from '@/services/graphs/chartLayout';
import { Text } from '../Text';

/** Each label is aligned inside a box that is larger than any label, so none wraps or clips. */
const BOX_SIZE = { width: 200, height: 24 };

const ANCHORS = {
  start: { alignItems: 'flex-start', offset: 0 },
  middle: { alignItems: 'center', offset: BOX_SIZE.width / 2 },
  end: { alignItems: 'flex-end', offset: BOX_SIZE.width },
} as const;

const CLASS_NAMES = {
  axis: 'text-muted',
  target: 'font-semibold text-foreground',
  marker: 'font-bold text-surface',
};

export function ChartLabels({ labels }: { labels: ChartLabel[] }): ReactElement[] {
  return labels.map(({ kind, text, x, y, anchor }, index) => (
    <View
      key={index}
      className="absolute justify-center"
      style={{
        ...BOX_SIZE,
        left: x - ANCHORS[anchor].offset,
        top: y - BOX_SIZE.height / 2,
        alignItems: ANCHORS[anchor].alignItems,
      }}
    >
      <Text variant="caption" className={CLASS_NAMES[kind]}>
        {text}
      </Text>
    </View>
  ));
}
