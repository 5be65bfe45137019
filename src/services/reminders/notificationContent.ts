import { uniq } from 'es-toolkit/array';
import type { ScheduledDose } from '@/domain/doses';
import type { Alert } from '@/domain/notificationPlan';
import { i18n } from '@/i18n';
import { formatDose, formatTimings } from '@/i18n/formatSchedule';
import { joinDetails } from '@/i18n/joinDetails';
import type { LocalNotification } from '@/platform/notifications/notifier';

function describeDoses(doses: ScheduledDose[], areDrugNamesShown: boolean): string {
  if (areDrugNamesShown) {
    return doses.map((dose) => joinDetails(dose.medication.name, formatDose(dose))).join('\n');
  }
  return joinDetails(
    formatTimings(uniq(doses.map(({ timing }) => timing))),
    i18n.t('reminders.medicineCount', { count: doses.length }),
  );
}

export function createNotification(
  { id, kind, triggerAt, doses }: Alert,
  areDrugNamesShown: boolean,
): LocalNotification {
  const hasDoses = kind === 'dose' || kind === 'snoozedDose';
  return {
    id,
    triggerAt,
    title: i18n.t(`reminders.titles.${kind}`),
    body: hasDoses ? describeDoses(doses, areDrugNamesShown) : i18n.t(`reminders.bodies.${kind}`),
    data: { kind, doseIds: doses.map((dose) => dose.id) },
  };
}
