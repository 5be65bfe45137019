import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dish } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField, TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import type { OptionalAmount } from '../dishForm';
import { OPTIONAL_AMOUNT_UNITS } from '../formatMeal';
import type { DishForm } from '../hooks/useDishForm';
import { SaltField } from './SaltField';

interface AmountFieldProps {
  form: DishForm;
  name: OptionalAmount;
  selectTextOnFocus: boolean;
}

function AmountField({ form, name, selectTextOnFocus }: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      control={form.control}
      name={name}
      selectTextOnFocus={selectTextOnFocus}
      label={t(`meals.nutrients.${name}`)}
      unit={t(`common.units.${OPTIONAL_AMOUNT_UNITS[name]}`)}
    />
  );
}

interface DishFieldsProps {
  form: DishForm;
  /** Null for a new dish, which starts with only its required fields. */
  dish: Dish | null;
}

export function DishFields({ form, dish }: DishFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(dish !== null);
  const textProps = { control: form.control, returnKeyType: 'done' } as const;
  const numberProps = { form, selectTextOnFocus: dish !== null };
  return (
    <>
      <TextField {...textProps} name="name" label={t('meals.dish.name')} />
      <SaltField {...numberProps} />
      {isExpanded ? (
        <>
          <FieldRow>
            <TextField {...textProps} name="portion" label={t('meals.dish.portion')} />
            <AmountField {...numberProps} name="grams" />
          </FieldRow>
          {dish?.grams ? (
            <Text variant="secondary" className="-mt-2">
              {t('meals.dish.weightHint')}
            </Text>
          ) : null}
          <FieldRow>
            <AmountField {...numberProps} name="potassiumMg" />
            <AmountField {...numberProps} name="energyKcal" />
          </FieldRow>
          <FieldRow>
            <AmountField {...numberProps} name="proteinG" />
            <AmountField {...numberProps} name="fatG" />
          </FieldRow>
          <AmountField {...numberProps} name="carbG" />
        </>
      ) : (
        <Button
          variant="ghost"
          size="md"
          icon={ChevronDown}
          label={t('meals.dish.moreValues')}
          onPress={() => setIsExpanded(true)}
          className="-my-2"
        />
      )}
    </>
  );
}
