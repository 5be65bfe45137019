import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { isSameYear, type LocalDate } from '@/domain/localDate';
import type { MedicationSchedule } from '@/domain/records';
import { listDoseTimes, type Prescription } from '@/domain/schedules';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { formatDate, formatTime } from '@/i18n/formatDate';
import { formatDose, formatSchedule } from '@/i18n/formatSchedule';
import { joinDetails } from '@/i18n/joinDetails';
import { useToday } from '@/stores/clock.store';
import { TIMING_ICONS } from '../timingIcons';

function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isSameYear(date, today) ? 'monthDay' : 'monthDayYear');
}

function ScheduleBadges({ schedule }: { schedule: MedicationSchedule }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  if (schedule.stopped) {
    const date = formatShortDate(schedule.effectiveDate, today);
    return <Badge icon={CirclePause} color="muted" label={t('medications.stoppedOn', { date })} />;
  }
  return (
    <>
      {schedule.frequency === 'asNeeded' && (
        <Badge icon={TIMING_ICONS.asNeeded} label={t('medications.timings.asNeeded')} />
      )}
      {listDoseTimes(schedule).map(({ timing, reminderTime }) => (
        <Badge
          key={timing}
          icon={TIMING_ICONS[timing]}
          label={t('medications.timingAndTime', {
            timing: t(`medications.timings.${timing}`),
            time: formatTime(reminderTime),
          })}
        />
      ))}
      {schedule.startDate > today && (
        <Badge
          icon={CalendarDays}
          label={t('medications.startsOn', { date: formatShortDate(schedule.startDate, today) })}
        />
      )}
    </>
  );
}

/** The content of a card that lays out its children in a row. */
export function MedicationSummary({ medication, schedule }: Prescription): ReactElement {
  const isLargeText = useIsLargeText();
  const amount =
    schedule.frequency === 'asNeeded' ? formatDose(schedule) : formatSchedule(schedule);
  return (
    <>
      {!isLargeText && <IconTile icon={Pill} color={schedule.stopped ? 'muted' : 'medication'} />}
      <View className="flex-1">
        <Text variant="strong">{medication.name}</Text>
        <Text variant="secondary">{joinDetails(medication.brandName, amount)}</Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <ScheduleBadges schedule={schedule} />
        </View>
      </View>
    </>
  );
}
