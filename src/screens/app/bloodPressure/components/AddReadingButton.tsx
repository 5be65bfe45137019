import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeButton } from '@/components/BadgeButton';
import { Button } from '@/components/Button';
import type { EntryTarget } from '@/domain/measurementTime';

export function AddReadingButton({ target }: { target: EntryTarget }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={Plus}
      label={t('bloodPressure.notebook.addReading')}
      onPress={() => navigation.navigate('Reading', target)}
    />
  );
}

interface AddReadingBadgeProps {
  target: EntryTarget;
  /** Names the cell or week for screen readers. */
  targetLabel: string;
}

export function AddReadingBadge({ target, targetLabel }: AddReadingBadgeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BadgeButton
      icon={Plus}
      color="accent"
      label={t('bloodPressure.notebook.add')}
      accessibilityLabel={t('bloodPressure.notebook.addTo', { target: targetLabel })}
      onPress={() => navigation.navigate('Reading', target)}
    />
  );
}
