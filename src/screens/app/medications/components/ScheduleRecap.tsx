import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { listDoseTimes } from '@/domain/schedules';
import { formatTime } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';
import type { MedicationFormControl } from '../medicationForm';

/** Stands above Save, because the keyboard can hide the preselected frequency and time. */
export function ScheduleRecap({ control }: { control: MedicationFormControl }): ReactElement {
  const { t } = useTranslation();
  const [frequency, timings, reminderTimes] = useWatch({
    control,
    name: ['frequency', 'timings', 'reminderTimes'],
  });
  const times = listDoseTimes({ timings, reminderTimes }).map(({ reminderTime }) =>
    formatTime(reminderTime),
  );
  const timesText = times.length > 0 ? times.join(', ') : t('medications.form.timingRequired');
  return (
    <Text variant="secondary" maxFontSizeMultiplier={1.25} className="text-center font-medium">
      {joinDetails(
        t(`medications.frequencies.${frequency}`),
        frequency !== 'asNeeded' && timesText,
      )}
    </Text>
  );
}
