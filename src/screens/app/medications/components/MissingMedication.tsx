import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackLayout } from '@/layouts/Stack.layout';

/** Replaces a screen whose medication has been deleted, here or on another phone. */
export function MissingMedication(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackLayout title={t('medications.detail.title')}>
      <EmptyState
        icon={Pill}
        color="muted"
        title={t('medications.detail.missingTitle')}
        className="grow"
      >
        <Button
          variant="secondary"
          label={t('medications.detail.showAll')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Medications' }, { pop: true })}
        />
      </EmptyState>
    </StackLayout>
  );
}
