import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';

export function AboutList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={ShieldCheck} color="diastolic" />}
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        leading={<IconTile icon={BookOpen} color="salt" />}
        title={t('settings.credits.title')}
        onPress={() => navigation.navigate('DataSources')}
      />
      <ListRow
        leading={<IconTile icon={Info} color="muted" />}
        title={t('settings.version')}
        trailing={<Text className="text-muted">{Constants.expoConfig?.version}</Text>}
      />
    </ListCard>
  );
}
