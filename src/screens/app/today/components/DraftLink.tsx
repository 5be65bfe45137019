import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { LocalDate } from '@/domain/localDate';
import { getMealDateTime } from '@/domain/meals';
import { useMealQueueStore } from '@/stores/mealQueue.store';

/** Says that the salt total omits unsaved meals of `date`, and opens the first of them. */
export function DraftLink({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allDrafts = useMealQueueStore((state) => state.drafts);
  const drafts = allDrafts.filter(({ meal }) => getMealDateTime(meal).date === date);
  const [firstDraft] = drafts;
  if (!firstDraft) return null;
  return (
    <Button
      variant="secondary"
      size="md"
      icon={Camera}
      label={t('today.salt.draftCount', { count: drafts.length })}
      onPress={() => navigation.navigate('MealDraft', { mealId: firstDraft.meal.id })}
    />
  );
}
