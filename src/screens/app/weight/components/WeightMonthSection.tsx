import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard, ListRow } from '@/components/List';
import { formatSource } from '@/components/measurements/formatSource';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { getMeasurementDateTime } from '@/domain/measurementTime';
import type { WeightEntry } from '@/domain/records';
import { formatDate, formatTime } from '@/i18n/formatDate';
import { formatWeight } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';
import type { WeightMonth } from '@/services/weight.service';

function WeightRow({ entry, onPress }: { entry: WeightEntry; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { date, time } = getMeasurementDateTime(entry);
  return (
    <ListRow
      title={formatDate(date, 'weekdayMonthDay')}
      description={joinDetails(
        entry.hidden && t('bloodPressure.measurement.hidden'),
        entry.source === 'health' ? formatSource(entry) : formatTime(time),
      )}
      trailing={
        <Text variant="strong" className={cn(entry.hidden && 'text-muted line-through')}>
          {formatWeight(entry.kg)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

interface WeightMonthSectionProps {
  month: WeightMonth;
  onSelect: (entry: WeightEntry) => void;
}

export function WeightMonthSection({ month, onSelect }: WeightMonthSectionProps): ReactElement {
  return (
    <View className="gap-3 px-4 pb-3">
      <SectionHeader title={formatDate(month.firstDate, 'monthYear')} />
      <ListCard>
        {month.entries.map((entry) => (
          <WeightRow key={entry.id} entry={entry} onPress={() => onSelect(entry)} />
        ))}
      </ListCard>
    </View>
  );
}
