import { cn } from 'heroui-native/utils';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { Text } from '@/components/Text';
import { GRAPH_KINDS, type GraphKind } from '@/domain/graphs';

interface GraphSwitcherProps {
  value: GraphKind;
  onChange: (kind: GraphKind) => void;
}

/** A row of pills. The selected one moves to the centre, so its neighbours need no swipe. */
export function GraphSwitcher({ value, onChange }: GraphSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { width: screenWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [centers, setCenters] = useState<Partial<Record<GraphKind, number>>>({});
  const scrollOffset = Math.max(0, (centers[value] ?? 0) - screenWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function storeCenter(kind: GraphKind, { x, width }: LayoutRectangle): void {
    setCenters((previous) => ({ ...previous, [kind]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
    >
      <View role="radiogroup" aria-label={t('graphs.graph')} className="flex-row gap-2 px-4">
        {GRAPH_KINDS.map((kind) => (
          <Pressable
            key={kind}
            role="radio"
            aria-checked={kind === value}
            onPress={() => onChange(kind)}
            onLayout={({ nativeEvent }) => storeCenter(kind, nativeEvent.layout)}
            className={cn(
              'min-h-12 justify-center rounded-full px-4 py-2 active:opacity-60',
              kind === value ? 'bg-accent' : 'bg-surface',
            )}
          >
            <Text className={cn('font-semibold', kind === value && 'text-accent-foreground')}>
              {t(`graphs.titles.${kind}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
