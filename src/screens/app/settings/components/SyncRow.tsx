import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/List';
import { useSyncSummary } from '../hooks/useSyncSummary';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, color, title } = useSyncSummary();
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} />}
      title={t('sync.title')}
      description={title}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
