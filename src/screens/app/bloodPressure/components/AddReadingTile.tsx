import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ActionTile';
import type { LocalDate } from '@/domain/localDate';
import { getDayTarget } from '@/domain/notebook';

export function AddReadingTile({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionTile
      icon={HeartPulse}
      label={t('today.addReading')}
      onPress={() => navigation.navigate('Reading', getDayTarget(date, new Date()))}
    />
  );
}
