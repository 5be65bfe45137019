import { useNavigation } from '@react-navigation/native';
import { cn } from 'heroui-native/utils';
import Activity from 'lucide-react-native/icons/activity';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { LIST_ROW_CLASS_NAME } from '@/components/List';
import { formatSource } from '@/components/measurements/formatSource';
import { Text } from '@/components/Text';
import { getMeasurementDateTime } from '@/domain/measurementTime';
import type { NotebookEntry } from '@/domain/notebook';
import { formatTime } from '@/i18n/formatDate';
import { formatPressure } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';
import { formatPulse } from '../formatReading';

export function ReadingRow({ entry }: { entry: NotebookEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reading, status } = entry;
  const recorded = getMeasurementDateTime(reading);
  const time = formatTime(recorded.time);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Reading', { readingId: reading.id })}
      className={cn(LIST_ROW_CLASS_NAME, 'py-3 active:bg-fill')}
    >
      <View className="flex-1 items-start gap-1.5">
        <View className="max-w-full flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="title" className={cn(status !== 'counted' && 'text-muted')}>
            {formatPressure(reading)}
          </Text>
          {reading.pulse !== null && (
            <Text className="font-medium text-muted">{formatPulse(reading)}</Text>
          )}
        </View>
        <Text variant="secondary" className="-mt-1 max-w-full">
          {joinDetails(
            recorded.date === entry.date
              ? time
              : t('bloodPressure.notebook.afterMidnight', { time }),
            reading.arm && t(`bloodPressure.notebook.arms.${reading.arm}`),
            formatSource(reading),
          )}
        </Text>
        {reading.irregularPulse && (
          <Badge icon={Activity} label={t('bloodPressure.irregularPulse')} />
        )}
        {status === 'hidden' && (
          <Badge icon={EyeOff} label={t('bloodPressure.measurement.hidden')} />
        )}
        {status === 'duplicate' && (
          <Badge icon={Copy} label={t('bloodPressure.notebook.duplicate')} />
        )}
        {reading.note !== null && <Text className="max-w-full">{reading.note}</Text>}
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Pressable>
  );
}
