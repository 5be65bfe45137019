import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { listDueDoses } from '@/domain/doseChecklist';
import { getRangeEndingOn, toLocalDate, type LocalDate } from '@/domain/localDate';
import { useNow } from '@/stores/clock.store';
import { useMedicationRecords } from '@/stores/medicationRecords';
import { useLogTaken } from '../hooks/useLogTaken';

/** Offers the doses that are due at the top of Today, because the checklist needs a scroll. */
export function DueDosesCard({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const logTaken = useLogTaken();
  const today = toLocalDate(now);
  const doses = listDueDoses(useMedicationRecords(getRangeEndingOn(today, 2)), now);
  if (date !== today || doses.length === 0) return null;

  const title = t('doses.due.title', { count: doses.length });
  const label = t('doses.due.action', { count: doses.length });
  return (
    <Card className="flex-row flex-wrap items-center bg-accent/10 py-3">
      <View className="grow basis-32">
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{doses.map(({ medication }) => medication.name).join(', ')}</Text>
      </View>
      <Button
        size="md"
        label={label}
        accessibilityLabel={t('common.labelAndValue', { label, value: title })}
        onPress={() => logTaken(doses.map(({ id }) => id))}
      />
    </Card>
  );
}
