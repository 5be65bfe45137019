import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Dish } from '@/api/generated/types.gen';
import { parseDecimal } from '@/domain/decimal';
import { scaleAmounts, type DishValues } from '@/domain/dishes';
import { OPTIONAL_NUTRIENTS } from '@/domain/nutrition';
import { locale } from '@/i18n/locale';
import {
  dishFormSchema,
  formatAmountTexts,
  toDishFormInput,
  type DishFormInput,
} from '../dishForm';

const NUTRIENT_FIELDS = ['salt', ...OPTIONAL_NUTRIENTS] as const;

export type DishForm = UseFormReturn<DishFormInput, unknown, DishValues>;

/** Scales the nutrients that the user has not typed with the weight. Returns the unsubscriber. */
function linkNutrientsToWeight(form: DishForm, dish: Dish): () => void {
  const typedFields = new Set<string | undefined>();
  return form.subscribe({
    formState: { values: true },
    callback({ name, type, values }) {
      // Only typing has the type `change`; `setValue` has none.
      if (type !== 'change') return;
      typedFields.add(name);
      if (name !== 'grams' || !dish.grams) return;

      const grams = parseDecimal(values.grams, locale) ?? dish.grams;
      const amounts = scaleAmounts(dish, grams / dish.grams);
      const texts = formatAmountTexts(amounts, values.saltMeasure);
      for (const field of NUTRIENT_FIELDS) {
        if (!typedFields.has(field)) form.setValue(field, texts[field], { shouldValidate: true });
      }
    },
  });
}

/** With a null `dish`, the form is for a new dish named `newName`. */
export function useDishForm(dish: Dish | null, newName?: string): DishForm {
  const form = useForm<DishFormInput, unknown, DishValues>({
    resolver: zodResolver(dishFormSchema),
    defaultValues: toDishFormInput(dish, newName),
  });
  useEffect(() => (dish ? linkNutrientsToWeight(form, dish) : undefined), [form, dish]);
  return form;
}
