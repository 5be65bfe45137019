import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ActionTile';
import type { LocalDate } from '@/domain/localDate';
import { WeightSheet } from '../Weight.sheet';

export function AddWeightTile({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionTile icon={Weight} label={t('today.addWeight')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <WeightSheet subject={{ date }} onClosed={() => setIsSheetOpen(false)} />}
    </>
  );
}
