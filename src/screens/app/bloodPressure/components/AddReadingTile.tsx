import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ActionTile';
import type { LocalDate } from '@/domain/localDate';

export function AddReadingTile(_props: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  return <ActionTile icon={HeartPulse} label={t('today.addReading')} onPress={() => undefined} />;
}
