import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { findTakenTime } from '@/domain/doseChecklist';
import type { DoseLog } from '@/domain/records';
import { formatTime } from '@/i18n/formatDate';
import { formatDose } from '@/i18n/formatSchedule';
import { joinDetails } from '@/i18n/joinDetails';
import { undoDoseLogs } from '@/services/dose.service';
import { DoseButton } from './DoseButton';
import { DoseSummary } from './DoseSummary';

/** Undo is behind a tap on the row, so a repeated tap on Taken cannot land on it. */
export function LoggedDoseRow({ name, log }: { name: string; log: DoseLog }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isTaken = log.state === 'taken';
  const takenTime = findTakenTime(log);
  const status = takenTime
    ? t('doses.takenAt', { time: formatTime(takenTime) })
    : t(`doses.states.${log.state}`);

  return (
    <View className="gap-2">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="active:opacity-60"
      >
        <DoseSummary name={name} details={joinDetails(formatDose(log), status)}>
          <View className="flex-row items-center gap-1.5">
            <View
              className={cn(
                'size-8 items-center justify-center rounded-full',
                isTaken ? 'bg-success' : 'bg-fill',
              )}
            >
              <Icon
                icon={isTaken ? Check : Minus}
                color={isTaken ? 'success-foreground' : 'muted'}
                size={18}
                strokeWidth={3}
              />
            </View>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={20} />
          </View>
        </DoseSummary>
      </Pressable>
      {isExpanded && (
        <DoseButton
          doseLabel={name}
          icon={Undo2}
          label={t('common.undo')}
          write={() => undoDoseLogs([log.id])}
        />
      )}
    </View>
  );
}
