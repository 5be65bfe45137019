import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useSave } from '@/hooks/useSave';
import {
  hasExactAlarmSetting,
  openExactAlarmSettings,
} from '@/platform/notifications/exactAlarmSettings';
import { dismissExactAlarmHint } from '@/services/reminders/reminderPreferences.service';
import { useReminderPreferenceStore } from '@/stores/reminder.store';
import { useReminderProblem } from '../../doses/hooks/useReminderProblem';

export function ExactAlarmHint(): ReactElement | null {
  const { t } = useTranslation();
  const runSave = useSave();
  const isDismissed = useReminderPreferenceStore((state) => state.isExactAlarmHintDismissed);
  const reminderProblem = useReminderProblem();
  if (!hasExactAlarmSetting() || isDismissed || reminderProblem !== null) return null;
  return (
    <Notice
      icon={AlarmClock}
      color="accent"
      title={t('reminders.exactAlarms.title')}
      message={t('reminders.exactAlarms.message')}
    >
      <Button
        size="md"
        variant="secondary"
        label={t('reminders.exactAlarms.setting')}
        onPress={openExactAlarmSettings}
        className="grow"
      />
      <Button
        size="md"
        variant="tertiary"
        label={t('reminders.exactAlarms.dismiss')}
        onPress={() => runSave(dismissExactAlarmHint)}
        className="grow"
      />
    </Notice>
  );
}
