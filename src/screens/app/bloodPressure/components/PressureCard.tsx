import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardHeader, PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/localDate';
import { findLatestReading } from '@/services/reading.service';
import { useRecords } from '@/stores/record.store';
import { ReadingSummary } from './ReadingSummary';

/** The latest reading up to `date`. It opens the notebook. */
export function PressureCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reading = findLatestReading(useRecords('bpReading'), date);
  return (
    <PressableCard onPress={() => navigation.navigate('Notebook', { date })}>
      <CardHeader icon={HeartPulse} title={t('bloodPressure.title')}>
        <View className="flex-row items-center gap-0.5">
          <Text variant="secondary">{t('bloodPressure.notebook.title')}</Text>
          <Icon icon={ChevronRight} color="muted" size={20} />
        </View>
      </CardHeader>
      {reading ? (
        <ReadingSummary reading={reading} />
      ) : (
        <View className="gap-0.5">
          <Text variant="heading">{t('bloodPressure.noReadings')}</Text>
          <Text variant="secondary">{t('bloodPressure.noReadingsHint')}</Text>
        </View>
      )}
    </PressableCard>
  );
}
