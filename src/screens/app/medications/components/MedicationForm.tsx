import { zodResolver } from '@hookform/resolvers/zod';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveOnce } from '@/hooks/useSave';
import { useShowToast } from '@/hooks/useShowToast';
import { StackLayout } from '@/layouts/Stack.layout';
import type { MedicationValues } from '@/services/medication.service';
import { requestReminderPermission } from '@/services/reminders/reminderPreferences.service';
import { medicationFormSchema, type MedicationFormInput } from '../medicationForm';
import { DoseFields } from './DoseFields';
import { NameFields } from './NameFields';
import { ScheduleFields } from './ScheduleFields';
import { ScheduleRecap } from './ScheduleRecap';
import { StartFields } from './StartFields';

interface MedicationFormProps {
  /** `rename` is for a stopped medication, whose schedule cannot be edited. */
  mode: 'add' | 'edit' | 'rename' | 'restart';
  /** Absent for a new medication. */
  medicationId?: string;
  defaultValues: MedicationFormInput;
  write: (values: MedicationValues) => void;
  onSaved: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function MedicationForm({
  mode,
  medicationId,
  defaultValues,
  write,
  onSaved,
  children,
}: MedicationFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const runSave = useSaveOnce();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(medicationFormSchema),
    defaultValues,
  });
  const { isDirty } = useFormState({ control });
  const disableGuard = useDiscardGuard(isDirty);
  const hasScheduleFields = mode !== 'rename';

  const submitForm = handleSubmit((values) => {
    if (!runSave(() => write(values))) return;
    showToast(t('medications.form.saved'));
    disableGuard();
    onSaved();
    if (hasScheduleFields && values.regimen.frequency !== 'asNeeded')
      void requestReminderPermission();
  });

  return (
    <StackLayout
      title={t(`medications.form.titles.${mode}`)}
      exit={mode === 'add' ? 'back' : 'close'}
      footer={
        <>
          {hasScheduleFields && <ScheduleRecap control={control} />}
          <Button label={t('common.save')} onPress={() => void submitForm()} />
        </>
      }
    >
      {children}
      {mode === 'add' && defaultValues.drugCode !== null ? (
        <ListCard>
          <ListRow
            leading={<IconTile icon={Pill} color="medication" />}
            title={defaultValues.name}
            description={defaultValues.brandName || undefined}
          />
        </ListCard>
      ) : (
        <NameFields
          control={control}
          defaultValues={defaultValues}
          hint={mode === 'add' ? undefined : t('medications.form.nameEditHint')}
        />
      )}
      {mode === 'edit' && (
        <Text variant="secondary" className="px-4">
          {t('medications.form.editHint')}
        </Text>
      )}
      {hasScheduleFields && (
        <>
          <DoseFields control={control} autoFocus={mode === 'add'} />
          <ScheduleFields control={control} />
          <StartFields control={control} medicationId={medicationId} />
        </>
      )}
    </StackLayout>
  );
}
