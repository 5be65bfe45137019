import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/List';
import { StackLayout } from '@/layouts/Stack.layout';
import { ReminderSettings } from '../doses/components/ReminderSettings';
import { HealthSettings } from '../health/components/HealthSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackLayout title={t('common.settings')}>
      <ListCard>
        <ListRow title={t('profile.title')} onPress={() => navigation.navigate('Profile')} />
      </ListCard>
      <ReminderSettings />
      <HealthSettings />
    </StackLayout>
  );
}
