import Bug from 'lucide-react-native/icons/bug';
import Camera from 'lucide-react-native/icons/camera';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/List';
import { StackLayout } from '@/layouts/Stack.layout';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { ExportRow } from './components/ExportRow';
import { TopicCard } from './components/TopicCard';

const TOPICS = [
  { name: 'records', icon: Lock, color: 'diastolic' },
  { name: 'photos', icon: Camera, color: 'salt' },
  { name: 'health', icon: Heart, color: 'pulse' },
  { name: 'voice', icon: Mic, color: 'medication' },
  { name: 'crashReports', icon: Bug, color: 'muted' },
  { name: 'deletion', icon: LogOut, color: 'muted' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('settings.privacy.title')}>
      <TopicCard
        icon={Stethoscope}
        color="accent"
        title={t('settings.privacy.disclaimerTitle')}
        message={t('common.disclaimer')}
      />
      {TOPICS.map(({ name, icon, color }) => (
        <TopicCard
          key={name}
          icon={icon}
          color={color}
          title={t(`settings.privacy.${name}.title`)}
          message={t(`settings.privacy.${name}.message`)}
        />
      ))}
      <ListCard>
        <ExportRow />
        <DeleteAccountRow />
      </ListCard>
    </StackLayout>
  );
}
