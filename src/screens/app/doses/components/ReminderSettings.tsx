import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { SwitchRow } from '@/components/SwitchRow';
import { MEASUREMENT_PERIODS } from '@/domain/measurementReminders';
import { useSave } from '@/hooks/useSave';
import {
  hasExactAlarmSetting,
  openExactAlarmSettings,
} from '@/platform/notifications/exactAlarmSettings';
import {
  setDrugNamesShown,
  setRemindersEnabled,
} from '@/services/reminders/reminderPreferences.service';
import { useReminderPreferenceStore } from '@/stores/reminder.store';
import { MeasurementReminderRow } from './MeasurementReminderRow';
import { ReminderNotice } from './ReminderNotice';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const runSave = useSave();
  const { areRemindersEnabled, areDrugNamesShown } = useReminderPreferenceStore();
  const mainSwitch = (
    <SwitchRow
      leading={<IconTile icon={Bell} />}
      title={t('reminders.settings.enabled')}
      description={t('reminders.settings.enabledHint')}
      value={areRemindersEnabled}
      onChange={(value) => runSave(() => setRemindersEnabled(value))}
    />
  );

  if (!areRemindersEnabled) return <ListCard>{mainSwitch}</ListCard>;
  return (
    <>
      <ListCard>
        {mainSwitch}
        <SwitchRow
          leading={<IconTile icon={Pill} />}
          title={t('reminders.settings.drugNames')}
          description={t('reminders.settings.drugNamesHint')}
          value={areDrugNamesShown}
          onChange={(value) => runSave(() => setDrugNamesShown(value))}
        />
        {MEASUREMENT_PERIODS.map((period) => (
          <MeasurementReminderRow key={period} period={period} />
        ))}
        {hasExactAlarmSetting() && (
          <ListRow
            leading={<IconTile icon={AlarmClock} />}
            title={t('reminders.exactAlarms.setting')}
            description={t('reminders.exactAlarms.settingHint')}
            onPress={openExactAlarmSettings}
          />
        )}
      </ListCard>
      <ReminderNotice />
    </>
  );
}
