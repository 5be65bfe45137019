import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { Text } from '@/components/Text';
import { MIN_COMPARISON_PAIR_COUNT, type SaltComparison } from '@/domain/saltAnalysis';
import { formatSalt } from '@/i18n/formatNumber';
import { formatMeanPressure } from '@/services/graphs/chartText';

const GROUP_NAMES = ['withinTarget', 'overTarget'] as const;

export function SaltComparisonCard({ comparison }: { comparison: SaltComparison }): ReactElement {
  const { t } = useTranslation();
  const target = formatSalt(comparison.targetG);
  return (
    <Card>
      <Text variant="strong" role="heading">
        {t('graphs.comparison.title')}
      </Text>
      <FieldRow>
        {GROUP_NAMES.map((name) => (
          <View key={name} accessible className="grow">
            <Text variant="secondary" className="grow">
              {t(`graphs.comparison.${name}`, { target })}
            </Text>
            <Text variant="title">{formatMeanPressure(comparison[name].meanPressure)}</Text>
            <Text variant="secondary">
              {t('graphs.comparison.morningCount', { count: comparison[name].pairCount })}
            </Text>
          </View>
        ))}
      </FieldRow>
      <Text variant="secondary">
        {comparison.withinTarget.meanPressure
          ? t('graphs.comparison.caution')
          : t('graphs.comparison.tooFewPairs', { minCount: MIN_COMPARISON_PAIR_COUNT })}
      </Text>
    </Card>
  );
}
