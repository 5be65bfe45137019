import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { NumberField, TextField } from '@/components/form/TextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { parseDecimal } from '@/domain/decimal';
import { formatNumber } from '@/i18n/formatNumber';
import { formatDoseUnit } from '@/i18n/formatSchedule';
import { locale } from '@/i18n/locale';
import type { MedicationFormControl } from '../medicationForm';

const COMMON_UNITS = ['tablet', 'capsule', 'mg'] as const;
const UNIT_CHOICES = [...COMMON_UNITS, 'other'] as const;

type UnitChoice = (typeof UNIT_CHOICES)[number];

interface DoseFieldsProps {
  control: MedicationFormControl;
  autoFocus: boolean;
}

export function DoseFields({ control, autoFocus }: DoseFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: unitField } = useController({ control, name: 'unit', rules: { deps: 'dose' } });
  const [choice, setChoice] = useState<UnitChoice>(
    COMMON_UNITS.find((unit) => unit === unitField.value) ?? 'other',
  );
  const dose = parseDecimal(useWatch({ control, name: 'dose' }), locale) ?? 1;

  function selectUnit(selectedChoice: UnitChoice): void {
    if (selectedChoice === choice) return;
    setChoice(selectedChoice);
    unitField.onChange(selectedChoice === 'other' ? '' : selectedChoice);
  }

  return (
    <Card className="gap-4">
      <NumberField
        control={control}
        name="dose"
        autoFocus={autoFocus}
        selectTextOnFocus={!autoFocus}
        label={t('medications.form.dose')}
        hint={t('medications.form.doseHint', { half: formatNumber(0.5, 1) })}
        unit={choice === 'other' ? undefined : formatDoseUnit({ dose, unit: choice })}
      />
      <Field label={t('medications.form.unit')}>
        <SegmentedControl
          label={t('medications.form.unit')}
          options={UNIT_CHOICES.map((value) => ({
            value,
            label: t(`medications.form.unitChoices.${value}`),
          }))}
          value={choice}
          onChange={selectUnit}
        />
      </Field>
      {choice === 'other' && (
        <TextField
          control={control}
          name="unit"
          label={t('medications.form.otherUnit')}
          hint={t('medications.form.otherUnitHint')}
          autoCapitalize="none"
          returnKeyType="done"
        />
      )}
    </Card>
  );
}
