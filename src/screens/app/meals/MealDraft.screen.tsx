import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateDraftMeal } from '@/services/meals/mealDraft.service';
import { useDraft } from '@/stores/mealQueue.store';
import { MealEditor } from './components/MealEditor';
import { PendingDraft } from './components/PendingDraft';

/** A photographed meal, from its upload to its review. Every change is kept in the draft. */
export function MealDraftScreen({
  route,
}: StaticScreenProps<{ mealId: string }>): ReactElement | null {
  const { mealId } = route.params;
  const { t } = useTranslation();
  const storedDraft = useDraft(mealId);
  // The last version stays on the screen while it closes after a save or a discard.
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);

  if (!draft) return null;
  if (draft.status !== 'estimated' && draft.status !== 'manual') {
    return <PendingDraft draft={draft} />;
  }
  return (
    <MealEditor
      isDraft
      title={t(draft.status === 'manual' ? 'meals.editor.enterTitle' : 'meals.editor.checkTitle')}
      meal={draft.meal}
      onUpdate={(updateMeal) => updateDraftMeal(mealId, updateMeal)}
    />
  );
}
