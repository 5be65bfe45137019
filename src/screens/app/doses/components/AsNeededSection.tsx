import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DateTimeTrigger } from '@/components/pickers/DateTimeTrigger';
import type { AsNeededEntry } from '@/domain/doseChecklist';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { getDefaultEntryInstant, toClockTime, toInstant } from '@/domain/localTime';
import type { MedicationSchedule } from '@/domain/records';
import { useSave } from '@/hooks/useSave';
import { formatDose } from '@/i18n/formatSchedule';
import { logAsNeededDose } from '@/services/dose.service';
import { useNow } from '@/stores/clock.store';
import { TIMING_ICONS } from '../../medications/timingIcons';
import { DoseSection } from './DoseSection';
import { DoseSummary } from './DoseSummary';
import { LoggedDoseRow } from './LoggedDoseRow';

interface AsNeededRowProps {
  date: LocalDate;
  name: string;
  schedule: MedicationSchedule;
}

/** Today's dose is logged at the current time. A dose on a past date asks for its time. */
function AsNeededRow({ date, name, schedule }: AsNeededRowProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const runSave = useSave();
  const label = t('doses.logDose');

  function logDose(takenAt: Date): void {
    runSave(() => logAsNeededDose(schedule, takenAt));
  }

  return (
    <DoseSummary name={name} details={formatDose(schedule)}>
      <DateTimeTrigger
        mode="time"
        title={t('doses.timeTaken')}
        value={getDefaultEntryInstant(date, now)}
        onChange={(value) => logDose(toInstant({ date, time: toClockTime(value) }))}
      >
        {(openPicker) => (
          <Button
            size="md"
            variant="secondary"
            label={label}
            accessibilityLabel={t('common.labelAndValue', { label, value: name })}
            onPress={date < toLocalDate(now) ? openPicker : () => logDose(new Date())}
          />
        )}
      </DateTimeTrigger>
    </DoseSummary>
  );
}

export function AsNeededSection({
  date,
  entries,
}: {
  date: LocalDate;
  entries: AsNeededEntry[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <DoseSection icon={TIMING_ICONS.asNeeded} title={t('medications.timings.asNeeded')}>
      {entries.map(({ medication: { id, name }, schedule, logs }) => (
        <Fragment key={id}>
          {schedule && <AsNeededRow date={date} name={name} schedule={schedule} />}
          {logs.map((log) => (
            <LoggedDoseRow key={log.id} name={name} log={log} />
          ))}
        </Fragment>
      ))}
    </DoseSection>
  );
}
