import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { PERIOD_ICONS } from '@/components/measurements/periodIcons';
import { Text } from '@/components/Text';
import type { Figure } from '@/services/report/figure';
import type { AverageText, ReportText } from '@/services/report/reportText';

/** Fits "188/112". On a narrower card the two averages stack. */
const MIN_COLUMN_WIDTH = 142;

function Average({
  period,
  label,
  value,
  unitAndPulse,
  detail,
  lastWeek,
}: AverageText): ReactElement {
  return (
    <View accessible className="gap-2">
      <View>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={PERIOD_ICONS[period]} color="accent" size={18} />
          <Text className="shrink text-sm font-semibold">{label}</Text>
        </View>
        <Text variant="figure" className="text-4xl">
          {value}
        </Text>
        {unitAndPulse !== null && <Text className="text-sm">{unitAndPulse}</Text>}
        <Text variant="secondary">{detail}</Text>
      </View>
      {lastWeek && (
        <View>
          <Text className="text-sm">
            {lastWeek.label} <Text className="font-bold">{lastWeek.value}</Text>
          </Text>
          <Text variant="secondary">{lastWeek.detail}</Text>
        </View>
      )}
    </View>
  );
}

function Extreme({ label, value, detail }: Figure): ReactElement {
  return (
    <View accessible className="max-w-full grow">
      <Text variant="secondary">{label}</Text>
      <Text variant="heading">{value}</Text>
      <Text variant="caption">{detail}</Text>
    </View>
  );
}

export function AveragesCard({
  averages,
  extremes,
}: Pick<ReportText, 'averages' | 'extremes'>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        {averages.map((average) => (
          <View
            key={average.period}
            className="shrink grow"
            style={{ flexBasis: MIN_COLUMN_WIDTH * fontScale }}
          >
            <Average {...average} />
          </View>
        ))}
      </View>
      {extremes.length > 0 && (
        <>
          <Divider />
          <View className="flex-row flex-wrap gap-3">
            {extremes.map((figure) => (
              <Extreme key={figure.label} {...figure} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
