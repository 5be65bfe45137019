import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { DailyChart } from '@/components/charts/DailyChart';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import type { Report } from '@/domain/report';
import { describeReport } from '@/services/report/reportText';
import { AveragesCard } from './AveragesCard';
import { FigureRow } from './FigureRow';
import { PressureChartCard } from './PressureChartCard';

const SALT_PLOT_HEIGHT = 88;
const WEIGHT_PLOT_HEIGHT = 72;

export function ReportSections({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const text = describeReport(report);
  const { pressureAndPulse, salt, weight } = report.charts;
  return (
    <>
      {/* Focusable, so that a keyboard can scroll a report that has no controls. */}
      <View accessible focusable className="gap-0.5 px-1">
        <Text variant="heading">{text.name}</Text>
        <Text variant="secondary">{text.profile}</Text>
        <Text className="text-sm font-semibold">{text.period}</Text>
      </View>
      <AveragesCard averages={text.averages} extremes={text.extremes} />
      <PressureChartCard
        chart={pressureAndPulse}
        detail={text.pressureChartDetail}
        changes={text.medicationChanges}
      />
      <Card>
        <FigureRow isHeading figure={text.adherence} />
        {text.medications.map((figure, index) => (
          <Fragment key={index}>
            <Divider />
            <FigureRow figure={figure} />
          </Fragment>
        ))}
      </Card>
      <Card>
        <FigureRow isHeading figure={text.salt} />
        <DailyChart chart={salt} title={text.salt.label} plotHeight={SALT_PLOT_HEIGHT} />
      </Card>
      <Card>
        <FigureRow isHeading figure={text.weight} />
        <DailyChart chart={weight} title={text.weight.label} plotHeight={WEIGHT_PLOT_HEIGHT} />
      </Card>
      <Card>
        <FigureRow isHeading figure={text.steps} />
      </Card>
      <View className="gap-2 px-1">
        <Text variant="secondary">{text.method}</Text>
        <Text className="text-sm font-medium">{t('common.disclaimer')}</Text>
        <Text variant="secondary">{text.createdOn}</Text>
      </View>
    </>
  );
}
