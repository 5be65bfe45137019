import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField } from '@/components/form/TextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatSalt } from '@/i18n/formatNumber';
import { formatSaltText, parseSaltText, SALT_MEASURES, type SaltMeasure } from '../dishForm';
import type { DishForm } from '../hooks/useDishForm';

interface SaltFieldProps {
  form: DishForm;
  selectTextOnFocus: boolean;
}

/** Takes salt in g, or sodium in mg as food labels give it. */
export function SaltField({ form, selectTextOnFocus }: SaltFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, measure] = useWatch({ control: form.control, name: ['salt', 'saltMeasure'] });
  const saltG = parseSaltText(text, measure);

  // An invalid number is kept as typed: 800 refused as salt is meant as sodium.
  function selectMeasure(newMeasure: SaltMeasure): void {
    const newText = saltG === null ? text : formatSaltText(saltG, newMeasure);
    form.setValue('saltMeasure', newMeasure);
    form.setValue('salt', newText, { shouldValidate: newText !== '' });
  }

  return (
    <View className="gap-2">
      <NumberField
        control={form.control}
        name="salt"
        selectTextOnFocus={selectTextOnFocus}
        label={t(`meals.nutrients.${measure}`)}
        unit={t(measure === 'salt' ? 'common.units.g' : 'common.units.mg')}
        hint={
          measure === 'sodium' && saltG !== null
            ? t('meals.dish.sodiumHint', { salt: formatSalt(saltG) })
            : undefined
        }
      />
      <SegmentedControl
        label={t('meals.dish.saltMeasure')}
        options={SALT_MEASURES.map((value) => ({
          value,
          label: t(`meals.dish.saltMeasures.${value}`),
        }))}
        value={measure}
        onChange={selectMeasure}
      />
    </View>
  );
}
