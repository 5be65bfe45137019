import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { GraphKind } from '@/domain/graphs';
import { GRAPH_STYLES } from '../graphStyles';
import type { GraphPeriod } from '../hooks/useGraphPeriod';

interface EmptyGraphProps {
  kind: GraphKind;
  period: GraphPeriod;
}

export function EmptyGraph({ kind, period }: EmptyGraphProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = period.isLatest
    ? {
        label: t('graphs.goToToday'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Today' }),
      }
    : { label: t('graphs.showLatest'), onPress: period.showLatest };
  return (
    <EmptyState
      {...GRAPH_STYLES[kind]}
      title={t('graphs.noRecords')}
      message={t(period.isLatest ? `graphs.emptyHints.${kind}` : 'graphs.emptyPastHint')}
    >
      <Button variant="secondary" size="md" {...action} />
    </EmptyState>
  );
}
