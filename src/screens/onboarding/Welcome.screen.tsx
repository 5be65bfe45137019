import { useLinkingURL } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { completeSignIn, startSignIn } from '@/services/account/signIn.service';
import { useIsOnline } from '@/stores/network.store';
import { useDeviceAccountStore } from '@/stores/session.store';
import { useSignInStore } from '@/stores/signIn.store';
import { ExpiredSessionNotice } from '../app/settings/components/ExpiredSessionNotice';
import { DisclaimerCard } from './components/DisclaimerCard';
import { WelcomeCarousel } from './components/WelcomeCarousel';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useSignInStore();
  const { account } = useDeviceAccountStore();
  const isOnline = useIsOnline();
  const linkUrl = useLinkingURL();
  const [isAccepted, setIsAccepted] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // On Android the redirect arrives as a deep link if the user returned to the app in between.
  useEffect(() => {
    if (linkUrl) void completeSignIn(linkUrl);
  }, [linkUrl]);

  function requestSignIn(): void {
    setIsSubmitted(true);
    if (isAccepted && isOnline) void startSignIn();
  }

  return (
    <View className="flex-1 bg-background pt-safe">
      <ScrollView contentContainerClassName="grow justify-between gap-4 pt-4 pb-safe-offset-4">
        <Text variant="figure" role="heading" className="text-center text-4xl">
          {t('common.appName')}
        </Text>
        {account ? <ExpiredSessionNotice email={account.email} /> : <WelcomeCarousel />}
        <View className="gap-3 px-5">
          <DisclaimerCard
            isAccepted={isAccepted}
            isInvalid={isSubmitted && !isAccepted}
            onChange={setIsAccepted}
          />
          {isSubmitted && isAccepted && !isOnline && (
            <FieldError message={t('onboarding.signInOffline')} />
          )}
          {status === 'failed' && isOnline && <FieldError message={t('onboarding.signInFailed')} />}
          <Button
            label={t('onboarding.signIn')}
            isLoading={status === 'completing'}
            onPress={requestSignIn}
          />
        </View>
      </ScrollView>
    </View>
  );
}
