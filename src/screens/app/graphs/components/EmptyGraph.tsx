import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { GraphKind } from '@/domain/graphs';
import { useToday } from '@/stores/clock.store';
import { GRAPH_STYLES } from '../graphStyles';
import type { GraphPeriod } from '../hooks/useGraphPeriod';

const ACTION_NAMES = {
  pressure: 'addReading',
  saltAndPressure: 'goToToday',
  salt: 'addMeal',
  pulse: 'addReading',
  potassium: 'addMeal',
  weight: 'goToToday',
  steps: 'openHealth',
} as const;

interface EmptyGraphProps {
  kind: GraphKind;
  period: GraphPeriod;
}

export function EmptyGraph({ kind, period }: EmptyGraphProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const actions = {
    showLatest: period.showLatest,
    addReading: () => navigation.navigate('Reading', { date: today }),
    addMeal: () => navigation.navigate('AddMeal', { date: today }),
    openHealth: () => navigation.navigate('Health'),
    goToToday: () => navigation.navigate('Tabs', { screen: 'Today' }),
  };
  const actionName = period.isLatest ? ACTION_NAMES[kind] : 'showLatest';
  return (
    <EmptyState
      {...GRAPH_STYLES[kind]}
      title={t('graphs.noRecords')}
      message={t(period.isLatest ? `graphs.emptyHints.${kind}` : 'graphs.emptyPastHint')}
    >
      <Button
        variant="secondary"
        size="md"
        label={t(`graphs.emptyActions.${actionName}`)}
        onPress={actions[actionName]}
      />
    </EmptyState>
  );
}
