import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zSex } from '@/api/generated/zod.gen';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ProfileForm } from '../profileForm';
import { BirthDateField } from './BirthDateField';

export function PersonalFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'sex' });
  return (
    <Card className="gap-5">
      <TextField
        control={form.control}
        name="name"
        label={t('profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <BirthDateField form={form} />
      <Field label={t('profile.sex')} error={fieldState.error?.message}>
        <SegmentedControl
          label={t('profile.sex')}
          options={zSex.options.map((value) => ({ value, label: t(`profile.sexes.${value}`) }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    </Card>
  );
}
