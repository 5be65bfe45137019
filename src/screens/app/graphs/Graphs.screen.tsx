import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SegmentedControl } from '@/components/SegmentedControl';
import { countRecordedDays } from '@/domain/chart';
import { READING_FILTERS, type GraphKind, type ReadingFilter } from '@/domain/graphs';
import { TabLayout } from '@/layouts/Tab.layout';
import { playSelectionHaptic } from '@/platform/haptics';
import { loadGraphData } from '@/services/graphs/graphData';
import { GraphCard } from './components/GraphCard';
import { GraphOverview } from './components/GraphOverview';
import { GraphSwitcher } from './components/GraphSwitcher';
import { PotassiumCaution } from './components/PotassiumCaution';
import { SaltComparisonCard } from './components/SaltComparisonCard';
import { SaltiestDishes } from './components/SaltiestDishes';
import { useGraphPeriod } from './hooks/useGraphPeriod';
import { useGraphReaders } from './hooks/useGraphReaders';

const DAY_COUNTS = [7, 30, 90];

export function GraphsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const period = useGraphPeriod();
  const [kind, setKind] = useState<GraphKind>('pressure');
  const [readingFilter, setReadingFilter] = useState<ReadingFilter>('all');
  const graphData = loadGraphData(useGraphReaders(), period.range, readingFilter);
  if (!graphData) return null;
  const { charts, saltComparison, saltiestDishes } = graphData;

  function selectGraph(selectedKind: GraphKind): void {
    playSelectionHaptic();
    setKind(selectedKind);
    // The small pressure card does not name a filter, so it must show all readings.
    setReadingFilter('all');
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <TabLayout title={t('common.tabs.Graphs')} scrollRef={scrollRef}>
      <GraphSwitcher value={kind} onChange={selectGraph} />
      <SegmentedControl
        label={t('graphs.periodLength')}
        options={DAY_COUNTS.map((count) => ({
          value: count,
          label: t('graphs.dayCount', { count }),
        }))}
        value={period.dayCount}
        onChange={period.setDayCount}
      />
      <GraphCard kind={kind} chart={charts[kind]} period={period}>
        {kind === 'pressure' && (
          <SegmentedControl
            label={t('graphs.readingFilter')}
            options={READING_FILTERS.map((value) => ({
              value,
              label: t(`graphs.readingFilters.${value}`),
            }))}
            value={readingFilter}
            onChange={setReadingFilter}
          />
        )}
      </GraphCard>
      {kind === 'saltAndPressure' && countRecordedDays(charts[kind]) > 0 && (
        <SaltComparisonCard comparison={saltComparison} />
      )}
      {kind === 'salt' && <SaltiestDishes dishes={saltiestDishes} />}
      {kind === 'potassium' && <PotassiumCaution />}
      <GraphOverview charts={charts} selectedKind={kind} onSelect={selectGraph} />
    </TabLayout>
  );
}
