import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { DailyChart } from '@/components/charts/DailyChart';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import type { Chart } from '@/domain/chart';
import type { MarkedChanges } from '@/services/report/medicationText';

const PLOT_HEIGHT = 140;

function ChangeRow({ marker, date, descriptions }: MarkedChanges): ReactElement {
  return (
    <View accessible className="flex-row items-start gap-2.5">
      <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-medication px-1">
        <Text variant="caption" className="font-bold text-surface">
          {marker}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="secondary">{date}</Text>
        {descriptions.map((description, index) => (
          <Text key={index}>{description}</Text>
        ))}
      </View>
    </View>
  );
}

interface PressureChartCardProps {
  chart: Chart;
  detail: string;
  changes: MarkedChanges[];
}

export function PressureChartCard({
  chart,
  detail,
  changes,
}: PressureChartCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t('report.pressureChart');
  return (
    <Card>
      <View accessible role="heading">
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
      <DailyChart chart={chart} title={title} plotHeight={PLOT_HEIGHT} />
      {changes.length > 0 && (
        <>
          <Divider />
          <Text role="heading" className="font-semibold">
            {t('report.medicationChanges')}
          </Text>
          {changes.map((change) => (
            <ChangeRow key={change.marker} {...change} />
          ))}
        </>
      )}
    </Card>
  );
}
