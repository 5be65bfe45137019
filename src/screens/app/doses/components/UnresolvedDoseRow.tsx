import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import type { ScheduledDose } from '@/domain/doses';
import { toClockTime } from '@/domain/localTime';
import { getAlertInstant, isSnoozed } from '@/domain/snoozes';
import { useSave } from '@/hooks/useSave';
import { useShowToast } from '@/hooks/useShowToast';
import { formatTime } from '@/i18n/formatDate';
import { formatDose, formatTimings } from '@/i18n/formatSchedule';
import { joinDetails } from '@/i18n/joinDetails';
import { logDoses, snoozeDoses, undoSnooze } from '@/services/dose.service';
import { useNow } from '@/stores/clock.store';
import { useSnoozeStore } from '@/stores/reminder.store';
import { useReminderProblem } from '../hooks/useReminderProblem';
import { DoseButton } from './DoseButton';
import { DoseSummary } from './DoseSummary';

function formatDoseLabel({ medication, timing }: ScheduledDose): string {
  return joinDetails(medication.name, formatTimings([timing]));
}

/** Stays mounted once used, so that a repeated tap does not land on Skipped. */
function SnoozeButton({
  dose,
  isDisabled,
}: {
  dose: ScheduledDose;
  isDisabled: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const runSave = useSave();
  const showToast = useShowToast();

  function snoozeDose(): void {
    snoozeDoses([dose.id]);
    showToast(t('doses.snoozed'), {
      label: t('common.undo'),
      onPress: () => runSave(() => undoSnooze(dose.id)),
    });
  }

  return (
    <DoseButton
      doseLabel={formatDoseLabel(dose)}
      label={t('doses.snooze')}
      isDisabled={isDisabled}
      write={snoozeDose}
    />
  );
}

interface UnresolvedDoseRowProps {
  dose: ScheduledDose;
  /** Whether its Taken button is the main action of the group. */
  isPrimary: boolean;
}

export function UnresolvedDoseRow({ dose, isPrimary }: UnresolvedDoseRowProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { snoozes } = useSnoozeStore();
  const canAlert = useReminderProblem() === null;
  const {
    id,
    state,
    medication: { name },
  } = dose;
  const alertInstant = getAlertInstant(dose, snoozes);
  const isSnoozeRunning = isSnoozed(dose, snoozes) && alertInstant > now;
  const details = joinDetails(
    formatDose(dose),
    state === 'untracked' && t('doses.states.untracked'),
    isSnoozeRunning && t('doses.snoozedUntil', { time: formatTime(toClockTime(alertInstant)) }),
  );

  return (
    <View className="gap-2">
      <DoseSummary name={name} details={details}>
        {state === 'missed' && (
          <Badge icon={CircleAlert} color="warning" label={t('doses.states.missed')} />
        )}
      </DoseSummary>
      <View className="flex-row flex-wrap gap-2">
        <DoseButton
          doseLabel={formatDoseLabel(dose)}
          variant={isPrimary ? 'primary' : 'secondary'}
          label={t('doses.states.taken')}
          write={() => logDoses([id], 'taken')}
        />
        <DoseButton
          doseLabel={formatDoseLabel(dose)}
          label={t('doses.states.skipped')}
          write={() => logDoses([id], 'skipped')}
        />
        {canAlert && state === 'pending' && (
          <SnoozeButton dose={dose} isDisabled={isSnoozed(dose, snoozes)} />
        )}
      </View>
    </View>
  );
}
