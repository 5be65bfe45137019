import { addYears } from 'date-fns/addYears';
import { subYears } from 'date-fns/subYears';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeButton } from '@/components/BadgeButton';
import { ListCard, ListRow } from '@/components/List';
import { DateTimeTrigger } from '@/components/pickers/DateTimeTrigger';
import { Text } from '@/components/Text';
import { previewDoses } from '@/domain/doses';
import { parseLocalDate, toLocalDate } from '@/domain/localDate';
import type { LocalDateTime } from '@/domain/localTime';
import { formatDate, formatRelativeDate, formatTime } from '@/i18n/formatDate';
import { useNow } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';
import type { MedicationFormControl } from '../medicationForm';

const PREVIEW_COUNT = 3;
const MAX_YEARS_AGO = 60;
const MAX_YEARS_AHEAD = 1;

function NextDoses({ dateTimes }: { dateTimes: LocalDateTime[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5 px-4 py-3">
      <Text className="font-medium">{t('medications.form.nextDoses')}</Text>
      {dateTimes.map(({ date, time }, index) => (
        <View accessible key={index} className="flex-row flex-wrap justify-between gap-x-3">
          <Text className="text-muted">{formatDate(date, 'weekdayMonthDay')}</Text>
          <Text className="text-muted">{formatTime(time)}</Text>
        </View>
      ))}
    </View>
  );
}

interface StartFieldsProps {
  control: MedicationFormControl;
  medicationId: string | undefined;
}

export function StartFields({ control, medicationId }: StartFieldsProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const {
    field: { value: startDate, onChange },
  } = useController({ control, name: 'startDate' });
  const [frequency, timings, reminderTimes] = useWatch({
    control,
    name: ['frequency', 'timings', 'reminderTimes'],
  });
  const today = toLocalDate(now);
  const todayLogs = useRecords('doseLog')
    .listInRange({ start: today, end: today })
    .filter((log) => log.medicationId === medicationId);
  const nextDoses = previewDoses(
    { frequency, timings, reminderTimes, startDate },
    todayLogs,
    PREVIEW_COUNT,
    now,
  );
  const label = t('medications.form.startDate');
  const text = formatRelativeDate(startDate, today);

  return (
    <ListCard>
      <ListRow
        title={label}
        description={medicationId ? undefined : t('medications.form.startDateHint')}
        trailing={
          <DateTimeTrigger
            mode="date"
            title={label}
            value={parseLocalDate(startDate)}
            minimumDate={subYears(now, MAX_YEARS_AGO)}
            maximumDate={addYears(now, MAX_YEARS_AHEAD)}
            onChange={(date) => onChange(toLocalDate(date))}
          >
            {(openPicker) => (
              <BadgeButton
                size="md"
                color="accent"
                icon={CalendarDays}
                label={text}
                accessibilityLabel={t('common.labelAndValue', { label, value: text })}
                onPress={openPicker}
              />
            )}
          </DateTimeTrigger>
        }
      />
      {nextDoses.length > 0 && <NextDoses dateTimes={nextDoses} />}
    </ListCard>
  );
}
