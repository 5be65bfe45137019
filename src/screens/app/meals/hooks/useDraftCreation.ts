import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/hooks/useShowToast';

interface DraftCreation {
  isCreating: boolean;
  /** `createDraft` resolves to the id of the draft, or to null when the user cancels. */
  startDraft: (createDraft: () => Promise<string | null>) => void;
}

/** Creates one draft at a time, and opens it directly above Today. */
export function useDraftCreation(): DraftCreation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isCreating, setIsCreating] = useState(false);
  // A second tap can arrive before `isCreating` is rendered.
  const isLocked = useRef(false);

  function openDraft(mealId: string | null): void {
    if (mealId === null || !navigation.isFocused()) return;
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    navigation.navigate('MealDraft', { mealId });
  }

  function startDraft(createDraft: () => Promise<string | null>): void {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsCreating(true);
    void createDraft()
      .then(openDraft, () => showToast(t('meals.photoFailed')))
      .finally(() => {
        isLocked.current = false;
        setIsCreating(false);
      });
  }

  return { isCreating, startDraft };
}
