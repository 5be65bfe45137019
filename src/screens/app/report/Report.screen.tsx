import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, CardHeader } from '@/components/Card';
import { Field, FieldError } from '@/components/form/Field';
import { FieldRow } from '@/components/form/FieldRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { getRangeEndingOn, type DateRange } from '@/domain/localDate';
import { countDates, MAX_REPORT_DAY_COUNT, validateReportRange } from '@/domain/report';
import { formatNumber } from '@/i18n/formatNumber';
import { TabLayout } from '@/layouts/Tab.layout';
import { useToday } from '@/stores/clock.store';
import { DateButton } from './components/DateButton';
import { ReportContents } from './components/ReportContents';

const PRESET_DAY_COUNTS = [7, 14, 30, MAX_REPORT_DAY_COUNT];
const DEFAULT_DAY_COUNT = 30;

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // A preset is kept as its number of days, so that it still ends today after midnight.
  const [selection, setSelection] = useState<number | DateRange>(DEFAULT_DAY_COUNT);
  const isPreset = typeof selection === 'number';
  const range = isPreset ? getRangeEndingOn(today, selection) : selection;
  const error = validateReportRange(range);

  return (
    <TabLayout title={t('common.tabs.Report')}>
      <Card>
        <CardHeader icon={Stethoscope} title={t('report.introTitle')} />
        <Text className="text-muted">{t('report.intro')}</Text>
        <Field label={t('report.dayCount')}>
          <SegmentedControl
            label={t('report.dayCount')}
            options={PRESET_DAY_COUNTS.map((count) => ({
              value: count,
              label: formatNumber(count),
              accessibilityLabel: t('graphs.dayCount', { count }),
            }))}
            value={isPreset ? selection : null}
            onChange={setSelection}
          />
        </Field>
        <FieldRow>
          <DateButton
            label={t('report.from')}
            date={range.start}
            onChange={(start) => setSelection({ ...range, start })}
          />
          <DateButton
            label={t('report.to')}
            date={range.end}
            onChange={(end) => setSelection({ ...range, end })}
          />
        </FieldRow>
        {error && (
          <FieldError
            message={t(`report.rangeErrors.${error}`, {
              dayCount: countDates(range),
              maxDayCount: MAX_REPORT_DAY_COUNT,
            })}
          />
        )}
        <Button
          icon={FileText}
          label={t('report.open')}
          isDisabled={error !== null}
          onPress={() => navigation.navigate('ReportView', { range })}
        />
      </Card>
      {!error && <ReportContents range={range} />}
    </TabLayout>
  );
}
