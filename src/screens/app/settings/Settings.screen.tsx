import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { StackLayout } from '@/layouts/Stack.layout';
import { ReminderSettings } from '../doses/components/ReminderSettings';
import { HealthSettings } from '../health/components/HealthSettings';
import { AboutList } from './components/AboutList';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { ExportRow } from './components/ExportRow';
import { ProfileHeader } from './components/ProfileHeader';
import { SyncRow } from './components/SyncRow';
import { ThemeCard } from './components/ThemeCard';
import { showSignOutDialog } from './signOutDialogs';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('common.settings')}>
      <ProfileHeader />

      <SectionHeader title={t('settings.sections.reminders')} />
      <ReminderSettings />

      <SectionHeader title={t('settings.sections.health')} />
      <HealthSettings />

      <SectionHeader title={t('settings.sections.appearance')} />
      <ThemeCard />

      <SectionHeader title={t('settings.sections.data')} />
      <ListCard>
        <SyncRow />
        <ExportRow />
      </ListCard>

      <SectionHeader title={t('settings.sections.about')} />
      <AboutList />

      <SectionHeader title={t('settings.sections.account')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={LogOut} color="muted" />}
          title={t('settings.signOut.action')}
          onPress={showSignOutDialog}
        />
        <DeleteAccountRow />
      </ListCard>
    </StackLayout>
  );
}
