import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { StackLayout } from '@/layouts/Stack.layout';

/** Replaces a screen whose medication has been deleted, here or on another phone. */
export function MissingMedication(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('medications.detail.title')}>
      <EmptyState
        icon={Pill}
        color="muted"
        title={t('medications.detail.missingTitle')}
        className="grow"
      />
    </StackLayout>
  );
}
