import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import type { DoseGroup } from '@/domain/doseChecklist';
import { isResolved } from '@/domain/doses';
import { toClockTime } from '@/domain/localTime';
import { formatTime } from '@/i18n/formatDate';
import { formatTimings } from '@/i18n/formatSchedule';
import { joinDetails } from '@/i18n/joinDetails';
import { useNow } from '@/stores/clock.store';
import { TIMING_ICONS } from '../../medications/timingIcons';
import { useLogTaken } from '../hooks/useLogTaken';
import { DoseSection } from './DoseSection';
import { LoggedDoseRow } from './LoggedDoseRow';
import { UnresolvedDoseRow } from './UnresolvedDoseRow';

interface DoseGroupSectionProps {
  group: DoseGroup;
  isLastNight: boolean;
}

export function DoseGroupSection({
  group: { scheduledFor, doses },
  isLastNight,
}: DoseGroupSectionProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const logTaken = useLogTaken();
  const timings = uniq(doses.map(({ timing }) => timing));
  const unresolvedIds = doses.filter((dose) => !isResolved(dose)).map(({ id }) => id);
  const isDue = scheduledFor <= now && doses.some(({ state }) => state === 'pending');
  const hasGroupButton = unresolvedIds.length > 1;

  const groupButton = (
    <Button
      size="md"
      variant={isDue ? 'primary' : 'secondary'}

      label={t('doses.allTaken')}
      onPress={() => logTaken(unresolvedIds)}
    />
  );
  return (
    <DoseSection
      icon={TIMING_ICONS[timings[0] ?? 'asNeeded']}
      title={joinDetails(
        isLastNight ? t('doses.lastNight') : formatTimings(timings),
        formatTime(toClockTime(scheduledFor)),
      )}
      status={isDue ? t('doses.dueNow') : undefined}
      // Keeps its height without the button, so that no other button moves under the finger.
      action={doses.length > 1 && <View className="min-h-12">{hasGroupButton && groupButton}</View>}
    >
      {doses.map((dose) =>
        dose.log && isResolved(dose) ? (
          <LoggedDoseRow key={dose.id} name={dose.medication.name} log={dose.log} />
        ) : (
          <UnresolvedDoseRow key={dose.id} dose={dose} isPrimary={isDue && !hasGroupButton} />
        ),
      )}
    </DoseSection>
  );
}
