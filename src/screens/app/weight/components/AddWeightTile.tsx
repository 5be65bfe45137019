import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ActionTile';
import type { LocalDate } from '@/domain/localDate';

export function AddWeightTile(_props: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  return <ActionTile icon={Weight} label={t('today.addWeight')} onPress={() => undefined} />;
}
