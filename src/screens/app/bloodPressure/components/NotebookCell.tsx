import Activity from 'lucide-react-native/icons/activity';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { computeMeanPressure } from '@/domain/bloodPressure';
import type { LocalDate } from '@/domain/localDate';
import { getCellTarget, type ColumnPeriod } from '@/domain/notebook';
import type { BpReading } from '@/domain/records';
import { formatDate } from '@/i18n/formatDate';
import { formatPressure } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';
import { useNow } from '@/stores/clock.store';
import { formatPulse, formatSpokenPressure } from '../formatReading';
import { AddReadingBadge } from './AddReadingButton';
import { EmptyCell, IconLabel } from './NotebookGrid';

interface NotebookCellProps {
  date: LocalDate;
  period: ColumnPeriod;
  /** The counted readings of the period. */
  readings: BpReading[];
  onPress: () => void;
}

/** The mean of one morning or evening, or a button to add its first reading. */
export function NotebookCell({ date, period, readings, onPress }: NotebookCellProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const label = t('bloodPressure.notebook.cell', {
    period: t(`bloodPressure.periods.${period}`),
    date: formatDate(date, 'long'),
  });

  if (readings.length === 0) {
    const target = getCellTarget(date, period, now);
    return (
      <EmptyCell>{target && <AddReadingBadge target={target} targetLabel={label} />}</EmptyCell>
    );
  }

  const mean = computeMeanPressure(readings);
  const count = readings.length;
  const countText = count > 1 ? t('bloodPressure.notebook.readingCount', { count }) : null;
  const isIrregular = readings.some(({ irregularPulse }) => irregularPulse);
  const hasNote = readings.some(({ note }) => note !== null);
  const spokenValue = joinDetails(
    formatSpokenPressure(mean),
    formatPulse(mean),
    countText,
    isIrregular && t('bloodPressure.irregularPulse'),
    hasNote && t('bloodPressure.form.note'),
  );
  return (
    <Pressable
      role="button"
      aria-label={t('common.labelAndValue', { label, value: spokenValue })}
      onPress={onPress}
      className="min-h-17 justify-center py-2.5 pr-2 active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="heading">{formatPressure(mean)}</Text>
        {hasNote && <Icon icon={MessageSquareText} color="muted" size={16} />}
      </View>
      {mean.pulse !== null && <Text variant="secondary">{formatPulse(mean)}</Text>}
      {countText !== null && <Text variant="secondary">{countText}</Text>}
      {isIrregular && (
        <IconLabel icon={Activity} color="pulse" label={t('bloodPressure.irregular')} />
      )}
    </Pressable>
  );
}
