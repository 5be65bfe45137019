import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatCard } from '@/components/StatCard';
import type { LocalDate } from '@/domain/localDate';
import { formatNumber, MISSING_VALUE } from '@/i18n/formatNumber';
import { useRecords } from '@/stores/record.store';

export function StepsCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [stepDay] = useRecords('stepDay').listInRange({ start: date, end: date });
  return (
    <StatCard
      icon={Footprints}
      color="steps"
      label={t('health.dataTypes.steps.name')}
      value={stepDay ? formatNumber(stepDay.steps) : MISSING_VALUE}
      onPress={() => navigation.navigate('Health')}
    />
  );
}
