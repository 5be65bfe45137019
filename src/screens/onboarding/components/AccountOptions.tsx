import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { signOut } from '@/services/account/signOut.service';

/** The ways out of profile setup for a user who does not want to finish it. */
export function AccountOptions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Button
        variant="ghost"
        size="md"
        label={t('onboarding.setup.changeAccount')}
        onPress={() => void signOut()}
      />
      <Button
        variant="ghost"
        size="md"
        label={t('settings.deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </View>
  );
}
