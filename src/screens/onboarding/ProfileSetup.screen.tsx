import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useSaveOnce } from '@/hooks/useSave';
import { StackLayout } from '@/layouts/Stack.layout';
import { saveProfile } from '@/services/profile.service';
import { HealthConnectionCard } from '../app/health/components/HealthConnectionCard';
import { useProfileForm } from '../app/profile/profileForm';
import { PROFILE_SECTIONS } from '../app/profile/profileSections';
import { AccountOptions } from './components/AccountOptions';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const runSave = useSaveOnce();
  const form = useProfileForm();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Fields, fieldNames } = PROFILE_SECTIONS[stepIndex] ?? PROFILE_SECTIONS[0];
  const stepCount = PROFILE_SECTIONS.length;
  const isLastStep = stepIndex === stepCount - 1;
  const stepLabel = t('onboarding.setup.step', { position: stepIndex + 1, count: stepCount });

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  async function completeStep(): Promise<void> {
    // A touched field is validated as it changes, so its error clears once it is corrected.
    const isValid = await form.trigger(fieldNames, { shouldFocus: true, shouldTouch: true });
    if (!isValid) return;
    if (isLastStep) await form.handleSubmit((values) => runSave(() => saveProfile(values)))();
    else setStepIndex(stepIndex + 1);
  }

  return (
    <StackLayout
      key={name}
      title={t('onboarding.setup.title')}
      exit={stepIndex === 0 ? 'none' : 'back'}
      onExit={() => setStepIndex(stepIndex - 1)}
      toolbar={
        <ProgressBar label={stepLabel} ratio={(stepIndex + 1) / stepCount} className="h-2" />
      }
      footer={
        <Button
          label={t(isLastStep ? 'common.save' : 'common.continue')}
          onPress={() => void completeStep()}
        />
      }
    >
      <View className="gap-1 px-1 py-2">
        <Text variant="secondary" className="font-semibold text-accent">
          {stepLabel}
        </Text>
        <Text variant="title" role="heading">
          {t(`profile.sections.${name}`)}
        </Text>
        <Text className="text-muted">{t(`onboarding.setup.${name}`)}</Text>
      </View>
      <Fields form={form} />
      {stepIndex === 0 && <AccountOptions />}
      {isLastStep && <HealthConnectionCard />}
    </StackLayout>
  );
}
