import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/components/Card';
import { Sparkline } from '@/components/charts/Sparkline';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { omitUnfinishedTotal, type Chart } from '@/domain/chart';
import { GRAPH_KINDS, type GraphKind } from '@/domain/graphs';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { describeHeadline, describeRecordedDays } from '@/services/graphs/chartText';
import { useToday } from '@/stores/clock.store';
import { GRAPH_STYLES } from '../graphStyles';

interface OverviewCardProps {
  kind: GraphKind;
  chart: Chart;
  onPress: () => void;
}

function OverviewCard({ kind, chart, onPress }: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const headline = describeHeadline(chart, today);
  return (
    <PressableCard
      onPress={onPress}
      className={cn('grow justify-between gap-2', isLargeText ? 'basis-full' : 'basis-2/5')}
    >
      <View className="gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Icon {...GRAPH_STYLES[kind]} size={16} />
          <Text className="flex-1 text-sm font-medium">{t(`graphs.titles.${kind}`)}</Text>
        </View>
        {headline && (
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <Text variant="heading">{headline.figure}</Text>
            <Text variant="secondary">{headline.unit}</Text>
          </View>
        )}
        <Text variant="secondary">{describeRecordedDays(omitUnfinishedTotal(chart, today))}</Text>
      </View>
      {headline && <Sparkline chart={chart} />}
    </PressableCard>
  );
}

interface GraphOverviewProps {
  charts: Record<GraphKind, Chart>;
  selectedKind: GraphKind;
  onSelect: (kind: GraphKind) => void;
}

/** A small card for each graph but the selected one, over the same period. */
export function GraphOverview({
  charts,
  selectedKind,
  onSelect,
}: GraphOverviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('graphs.moreGraphs')} detail={t('graphs.averages')} />
      <View className="flex-row flex-wrap gap-3">
        {GRAPH_KINDS.filter((kind) => kind !== selectedKind).map((kind) => (
          <OverviewCard
            key={kind}
            kind={kind}
            chart={charts[kind]}
            onPress={() => onSelect(kind)}
          />
        ))}
      </View>
    </>
  );
}
