import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/List';
import { confirmWeight } from '@/components/measurements/weightDialog';
import { SectionHeader } from '@/components/SectionHeader';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveOnce } from '@/hooks/useSave';
import { useShowToast } from '@/hooks/useShowToast';
import { StackLayout } from '@/layouts/Stack.layout';
import { getCurrentWeightKg, saveProfile, type ProfileValues } from '@/services/profile.service';
import { HealthConnectionCard } from '../health/components/HealthConnectionCard';
import { DeleteAccountRow } from '../settings/components/DeleteAccountRow';
import { useProfileForm } from './profileForm';
import { PROFILE_SECTIONS } from './profileSections';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const runSave = useSaveOnce();
  const form = useProfileForm();
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty);

  function saveAndLeave(values: ProfileValues): void {
    if (!runSave(() => saveProfile(values))) return;
    showToast(t('profile.saved'));
    disableGuard();
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }

  const submitForm = form.handleSubmit((values) =>
    confirmWeight(values.weightKg, getCurrentWeightKg(), () => saveAndLeave(values)),
  );

  return (
    <StackLayout
      title={t('profile.title')}
      footer={<Button label={t('common.save')} onPress={() => void submitForm()} />}
    >
      {PROFILE_SECTIONS.map(({ name, Fields }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`profile.sections.${name}`)} />
          <Fields form={form} />
        </Fragment>
      ))}
      <HealthConnectionCard />
      <ListCard>
        <DeleteAccountRow />
      </ListCard>
    </StackLayout>
  );
}
