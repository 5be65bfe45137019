import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { getMeasurementDateTime } from '@/domain/measurementTime';
import type { BpReading } from '@/domain/records';
import { formatRelativeDate, formatTime } from '@/i18n/formatDate';
import { formatPressure } from '@/i18n/formatNumber';
import { useToday } from '@/stores/clock.store';
import { formatPulse } from '../formatReading';

/** A reading as a card's large figure. */
export function ReadingSummary({ reading }: { reading: BpReading }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { date, time } = getMeasurementDateTime(reading);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1">
          <Text variant="figure">{formatPressure(reading)}</Text>
          <Text variant="secondary">{t('common.units.mmHg')}</Text>
        </View>
        <View className="max-w-full">
          {reading.pulse !== null && <Text className="font-semibold">{formatPulse(reading)}</Text>}
          {date !== today && <Text variant="secondary">{formatRelativeDate(date, today)}</Text>}
          <Text variant="secondary">{formatTime(time)}</Text>
        </View>
      </View>
      {reading.irregularPulse && (
        <View className="items-start">
          <Badge icon={Activity} label={t('bloodPressure.irregularPulse')} />
        </View>
      )}
    </View>
  );
}
