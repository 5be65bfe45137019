import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form/Field';
import { IconTile } from '@/components/IconTile';
import { ListRowContent } from '@/components/List';
import { PERIOD_ICONS } from '@/components/measurements/periodIcons';
import { SwitchRow } from '@/components/SwitchRow';
import { EVENING_START, MORNING_END, MORNING_START } from '@/domain/bloodPressure';
import type { ClockTime } from '@/domain/localTime';
import {
  isTimeInPeriod,
  type MeasurementPeriod,
  type MeasurementReminder,
} from '@/domain/measurementReminders';
import { useSave } from '@/hooks/useSave';
import { formatTime } from '@/i18n/formatDate';
import { setMeasurementReminder } from '@/services/reminders/reminderPreferences.service';
import { useReminderPreferenceStore } from '@/stores/reminder.store';
import { TimeButton } from './TimeButton';

const FORMATTED_RANGES = {
  morning: { start: formatTime(MORNING_START), end: formatTime(MORNING_END) },
  evening: { start: formatTime(EVENING_START), end: formatTime(MORNING_START) },
};

export function MeasurementReminderRow({ period }: { period: MeasurementPeriod }): ReactElement {
  const { t } = useTranslation();
  const runSave = useSave();
  const reminder = useReminderPreferenceStore((state) => state.measurementReminders[period]);
  const [isTimeRefused, setIsTimeRefused] = useState(false);

  function updateReminder(changes: Partial<MeasurementReminder>): void {
    setIsTimeRefused(false);
    runSave(() => setMeasurementReminder(period, { ...reminder, ...changes }));
  }

  function selectTime(time: ClockTime): void {
    if (isTimeInPeriod(time, period)) updateReminder({ time });
    else setIsTimeRefused(true);
  }

  return (
    <View>
      <SwitchRow
        leading={<IconTile icon={PERIOD_ICONS[period]} />}
        title={t(`reminders.settings.measurement.${period}`)}
        description={t('reminders.settings.measurementHint')}
        value={reminder.isEnabled}
        onChange={(isEnabled) => updateReminder({ isEnabled })}
      />
      {reminder.isEnabled && (
        <View className="px-4 pb-2">
          <View className="flex-row items-center gap-3">
            <ListRowContent
              leading={<View className="w-10" />}
              title={t('reminders.settings.time')}
              trailing={
                <TimeButton
                  label={t(`reminders.settings.timeLabels.${period}`)}
                  time={reminder.time}
                  onChange={selectTime}
                />
              }
            />
          </View>
          {isTimeRefused && (
            <FieldError message={t('reminders.settings.timeRange', FORMATTED_RANGES[period])} />
          )}
        </View>
      )}
    </View>
  );
}
