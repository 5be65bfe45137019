import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { View } from 'react-native';
import type { ProfileForm } from '../profileForm';

export function TargetFields({ form: { control } }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const pressureProps = {
    control,
    unit: t('common.units.mmHg'),
    keyboardType: 'number-pad',
  } as const;
  return (
    <Card className="gap-4">
      <NumberField
        control={control}
        name="saltTargetG"
        label={t('profile.saltTarget')}
        hint={t('profile.saltTargetHint')}
        unit={t('common.units.g')}
      />
      <Divider />
      <View className="gap-0.5">
        <Text variant="strong">{t('profile.pressureTarget')}</Text>
        <Text variant="secondary">{t('profile.pressureTargetHint')}</Text>
      </View>
      <FieldRow>
        <NumberField {...pressureProps} name="targetSystolic" label={t('profile.systolic')} />
        <NumberField
          {...pressureProps}
          name="targetDiastolic"
          label={t('profile.diastolic')}
          dependentFields={['targetSystolic']}
        />
      </FieldRow>
    </Card>
  );
}
