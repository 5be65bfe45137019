import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ActionTile';
import type { LocalDate } from '@/domain/localDate';

export function AddMealTile({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionTile
      icon={Camera}
      label={t('today.addMeal')}
      onPress={() => navigation.navigate('AddMeal', { date })}
    />
  );
}
