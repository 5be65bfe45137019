import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zActivityLevel } from '@/api/generated/zod.gen';
import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/TextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { ProfileForm } from '../profileForm';

export function BodyFields({ form: { control } }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'activityLevel' });
  return (
    <Card className="gap-5">
      <FieldRow>
        <NumberField
          control={control}
          name="heightCm"
          label={t('profile.height')}
          unit={t('common.units.cm')}
        />
        <NumberField
          control={control}
          name="weightKg"
          label={t('profile.weight')}
          unit={t('common.units.kg')}
        />
      </FieldRow>
      <Field
        label={t('profile.activityLevel')}
        hint={t(`profile.activityHints.${field.value ?? 'unset'}`)}
        error={fieldState.error?.message}
      >
        <SegmentedControl
          label={t('profile.activityLevel')}
          options={zActivityLevel.options.map((value) => ({
            value,
            label: t(`profile.activityLevels.${value}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    </Card>
  );
}
