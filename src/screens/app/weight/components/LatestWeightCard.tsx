import { round } from 'es-toolkit/math';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import { shiftDate, type LocalDate } from '@/domain/localDate';
import { getMeasurementDateTime } from '@/domain/measurementTime';
import type { WeightEntry } from '@/domain/records';
import { i18n } from '@/i18n';
import { formatRelativeDate } from '@/i18n/formatDate';
import { formatWeight } from '@/i18n/formatNumber';
import { findLatestWeight } from '@/services/weight.service';
import { useToday } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';

/** Weight varies from day to day, so the comparison is with an entry at least this much older. */
const COMPARISON_DAY_COUNT = 30;

function describeChange(latest: WeightEntry, earlier: WeightEntry, today: LocalDate): string {
  const changeKg = round(latest.kg, 1) - round(earlier.kg, 1);
  const date = formatRelativeDate(getMeasurementDateTime(earlier).date, today);
  if (changeKg === 0) return i18n.t('weight.change.equal', { date });
  const amount = formatWeight(Math.abs(changeKg));
  return i18n.t(changeKg < 0 ? 'weight.change.lower' : 'weight.change.higher', { amount, date });
}

export function LatestWeightCard(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const reader = useRecords('weightEntry');
  const latest = findLatestWeight(reader, today);
  if (!latest) return null;

  const { date } = getMeasurementDateTime(latest);
  const earlier = findLatestWeight(reader, shiftDate(date, -COMPARISON_DAY_COUNT));
  return (
    <Card className="mx-4 mt-1 mb-3">
      <CardHeader icon={Weight} color="weight" title={t('weight.latest')}>
        <Text variant="secondary">{formatRelativeDate(date, today)}</Text>
      </CardHeader>
      <Text variant="figure">{formatWeight(latest.kg)}</Text>
      {earlier && (
        <Text variant="secondary" className="-mt-2">
          {describeChange(latest, earlier, today)}
        </Text>
      )}
    </Card>
  );
}
