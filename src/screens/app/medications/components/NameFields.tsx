import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { useIsLargeText } from '@/hooks/useTextWidth';
import type { MedicationFormControl, MedicationFormInput } from '../medicationForm';

const MAX_SINGLE_LINE_LENGTH = 24;

interface NameFieldsProps {
  control: MedicationFormControl;
  defaultValues: MedicationFormInput;
  hint?: string;
}

export function NameFields({ control, defaultValues, hint }: NameFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const inputProps = {
    control,
    autoCorrect: false,
    returnKeyType: 'done',
    submitBehavior: 'blurAndSubmit',
  } as const;
  return (
    <Card className="gap-4">
      <TextField
        {...inputProps}
        name="name"
        label={t('medications.form.name')}
        hint={hint}
        multiline={isLargeText || defaultValues.name.length > MAX_SINGLE_LINE_LENGTH}
      />
      {defaultValues.brandName !== '' && (
        <TextField {...inputProps} name="brandName" label={t('medications.form.brandName')} />
      )}
    </Card>
  );
}
