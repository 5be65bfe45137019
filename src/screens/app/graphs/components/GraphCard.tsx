import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { DailyChart } from '@/components/charts/DailyChart';
import { Text } from '@/components/Text';
import type { Chart } from '@/domain/chart';
import type { GraphKind } from '@/domain/graphs';
import { joinDetails } from '@/i18n/joinDetails';
import { describeHeadline, type Headline } from '@/services/graphs/chartText';
import { useToday } from '@/stores/clock.store';
import type { GraphPeriod } from '../hooks/useGraphPeriod';
import { EmptyGraph } from './EmptyGraph';
import { GraphHeader } from './GraphHeader';

const PLOT_HEIGHT = 160;
const TWO_PANEL_PLOT_HEIGHT = 124;

function HeadlineFigure({ figure, unit, coverage, detail }: Headline): ReactElement {
  return (
    <View accessible className="-mt-2">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="figure">{figure}</Text>
        <Text className="text-muted">{unit}</Text>
      </View>
      <Text variant="secondary">{joinDetails(coverage, detail)}</Text>
    </View>
  );
}

interface GraphCardProps {
  kind: GraphKind;
  chart: Chart;
  period: GraphPeriod;
  /** Controls under the graph. They stay when it is empty. */
  children?: ReactNode;
}

export function GraphCard({ kind, chart, period, children }: GraphCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`graphs.titles.${kind}`);
  const headline = describeHeadline(chart, useToday());
  const plotHeight = chart.panels.length > 1 ? TWO_PANEL_PLOT_HEIGHT : PLOT_HEIGHT;
  return (
    <Card testID="graph-card">
      <GraphHeader title={title} period={period} />
      {headline ? (
        <>
          <HeadlineFigure {...headline} />
          <DailyChart chart={chart} title={title} plotHeight={plotHeight} />
        </>
      ) : (
        <EmptyGraph kind={kind} period={period} />
      )}
      {children}
      {headline && (
        <Text variant="secondary">
          {t('graphs.touchHint', { note: t(`graphs.notes.${kind}`) })}
        </Text>
      )}
    </Card>
  );
}
