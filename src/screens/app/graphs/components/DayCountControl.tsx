import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/SegmentedControl';

interface DayCountControlProps {
  dayCounts: number[];
  value: number | null;
  onChange: (dayCount: number) => void;
}

export function DayCountControl({ dayCounts, ...selection }: DayCountControlProps): ReactElement {
  const { t } = useTranslation();
  const options = dayCounts.map((count) => ({
    value: count,
    label: t('graphs.dayCount', { count }),
  }));
  return <SegmentedControl label={t('graphs.periodLength')} options={options} {...selection} />;
}
