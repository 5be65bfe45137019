import { useNavigation } from '@react-navigation/native';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatCard } from '@/components/StatCard';
import { isSameYear, type LocalDate } from '@/domain/localDate';
import { getMeasurementDateTime } from '@/domain/measurementTime';
import { formatDate } from '@/i18n/formatDate';
import { formatWeight, MISSING_VALUE } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';
import { findLatestWeight } from '@/services/weight.service';
import { useRecords } from '@/stores/record.store';

/** The latest weight up to `date`, with its own date when that is an earlier one. */
export function WeightCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = findLatestWeight(useRecords('weightEntry'), date);
  const entryDate = entry ? getMeasurementDateTime(entry).date : date;
  const dateStyle = isSameYear(entryDate, date) ? 'monthDay' : 'monthDayYear';
  return (
    <StatCard
      icon={Weight}
      color="weight"
      label={joinDetails(t('weight.title'), entryDate !== date && formatDate(entryDate, dateStyle))}
      value={entry ? formatWeight(entry.kg) : MISSING_VALUE}
      onPress={() => navigation.navigate('WeightHistory')}
    />
  );
}
