import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/List';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      isDestructive
      leading={<IconTile icon={Trash} color="danger" />}
      title={t('settings.deleteAccount.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
