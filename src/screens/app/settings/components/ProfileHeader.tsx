import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { useProfile, useSaltTarget } from '@/hooks/useProfile';
import { formatSalt } from '@/i18n/formatNumber';
import { useDeviceAccountStore } from '@/stores/session.store';

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const profile = useProfile();
  const saltTargetG = useSaltTarget();
  const { account } = useDeviceAccountStore();
  return (
    <ListCard>
      <View className="flex-row items-center gap-4 px-4 pt-3 pb-4">
        {!isLargeText && (
          <View className="size-16 items-center justify-center rounded-full bg-accent">
            <Icon icon={User} color="accent-foreground" size={32} />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{profile?.name}</Text>
          <Text variant="secondary">{account?.email}</Text>
        </View>
      </View>
      <ListRow
        leading={<IconTile icon={Target} />}
        title={t('settings.profile.title')}
        description={t('settings.profile.description', { target: formatSalt(saltTargetG) })}
        onPress={() => navigation.navigate('Profile')}
      />
    </ListCard>
  );
}
