import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useSave } from '@/hooks/useSave';
import { reportError } from '@/platform/dependencies';
import { rescheduleAllReminders } from '@/services/reminders/reminder.service';
import {
  requestReminderPermission,
  setRemindersEnabled,
} from '@/services/reminders/reminderPreferences.service';
import { useReminderProblem, type ReminderProblem } from '../hooks/useReminderProblem';

/** Says why reminders will not arrive and offers the remedy. Renders nothing when they will. */
export function ReminderNotice(): ReactElement | null {
  const { t } = useTranslation();
  const runSave = useSave();
  const problem = useReminderProblem();
  if (problem === null) return null;

  const actions: Record<ReminderProblem, () => void> = {
    disabled: () => runSave(() => setRemindersEnabled(true)),
    undetermined: () => void requestReminderPermission(),
    denied: () => void openSettings().catch(reportError),
    failed: rescheduleAllReminders,
  };
  return (
    <Notice
      icon={BellOff}
      title={t(`reminders.problems.${problem}.title`)}
      message={t(`reminders.problems.${problem}.message`)}
    >
      <Button
        size="md"
        variant="secondary"
        label={t(`reminders.problems.${problem}.action`)}
        onPress={actions[problem]}
        className="grow"
      />
    </Notice>
  );
}
