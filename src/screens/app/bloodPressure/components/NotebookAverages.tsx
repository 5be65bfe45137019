import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { computePeriodAverages, type PeriodAverage } from '@/domain/bloodPressure';
import type { ColumnPeriod } from '@/domain/notebook';
import type { BpReading } from '@/domain/records';
import { formatPressure } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';
import { formatPulse, formatSpokenPressure } from '../formatReading';
import { EmptyCell, GridRow } from './NotebookGrid';

interface AverageCellProps {
  period: ColumnPeriod;
  average: PeriodAverage | null;
}

function AverageCell({ period, average }: AverageCellProps): ReactElement {
  const { t } = useTranslation();
  if (!average) return <EmptyCell />;

  const dayCountText = t('bloodPressure.notebook.dayCount', { count: average.dayCount });
  const accessibilityLabel = t('common.labelAndValue', {
    label: t('bloodPressure.notebook.periodAverage', {
      period: t(`bloodPressure.periods.${period}`),
    }),
    value: joinDetails(formatSpokenPressure(average), formatPulse(average), dayCountText),
  });
  return (
    <View accessible role="group" aria-label={accessibilityLabel} className="py-2.5">
      <Text variant="heading">{formatPressure(average)}</Text>
      {average.pulse !== null && <Text variant="secondary">{formatPulse(average)}</Text>}
      <Text variant="secondary">{dayCountText}</Text>
    </View>
  );
}

export function NotebookAverages({ readings }: { readings: BpReading[] }): ReactElement {
  const { t } = useTranslation();
  const averages = computePeriodAverages(readings);
  return (
    <GridRow
      className="-mx-2 rounded-2xl bg-fill px-2"
      heading={<Text className="text-sm font-semibold">{t('bloodPressure.notebook.average')}</Text>}
      renderCell={(period) => <AverageCell period={period} average={averages[period]} />}
    />
  );
}
