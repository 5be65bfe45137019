import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Dish } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { applyDishValues, buildManualDish } from '@/domain/dishes';
import { generateId } from '@/platform/ids';
import { DishFields } from './components/DishFields';
import { ClampNote, SourceNote } from './components/DishNotes';
import { useDishForm } from './hooks/useDishForm';
import { useSheetResult } from './hooks/useSheetResult';

interface DishSheetProps {
  /** Null for a new dish, whose name starts as `newName`. */
  dish: Dish | null;
  newName?: string;
  onRemove?: () => void;
  /** Receives the entered dish, or null when the sheet was closed without one. */
  onClosed: (dish: Dish | null) => void;
}

export function DishSheet({ dish, newName, onRemove, onClosed }: DishSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sheetProps, closeWithResult } = useSheetResult(onClosed);
  const form = useDishForm(dish, newName);
  const { isDirty } = useFormState({ control: form.control });

  const submitForm = form.handleSubmit((values) =>
    closeWithResult(dish ? applyDishValues(dish, values) : buildManualDish(generateId(), values)),
  );

  function removeDish(): void {
    onRemove?.();
    sheetProps.control.closeSheet();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t(dish ? 'meals.dish.editTitle' : 'meals.dish.newTitle')}
      hasUnsavedChanges={isDirty}
      onOpening={dish ? undefined : () => form.setFocus(newName ? 'salt' : 'name')}
      footer={
        <View className="flex-row flex-wrap gap-3">
          {onRemove && (
            <Button
              variant="danger-soft"
              label={t('meals.dish.remove')}
              onPress={removeDish}
              className="grow"
            />
          )}
          <Button
            label={t(dish ? 'common.done' : 'meals.dish.add')}
            onPress={() => void submitForm()}
            className="grow-3"
          />
        </View>
      }
    >
      {dish && <SourceNote dish={dish} />}
      {dish?.clamped && <ClampNote />}
      <DishFields form={form} dish={dish} />
    </Sheet>
  );
}
