import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import type { Chart } from '@/domain/chart';
import type { GraphKind } from '@/domain/graphs';
import type { DateRange } from '@/domain/localDate';
import { describeRecordedDays } from '@/services/graphs/chartText';
import { describeAdherence } from '@/services/report/medicationText';
import { GRAPH_STYLES } from '../../graphs/graphStyles';
import { useReport } from '../hooks/useReport';

function ChartRow({ kind, chart }: { kind: GraphKind; chart: Chart }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...GRAPH_STYLES[kind]} />}
      title={t(`graphs.titles.${kind}`)}
      description={describeRecordedDays(chart)}
    />
  );
}

/** Shows how much each section covers, so that the user can choose a period that has records. */
export function ReportContents({ range }: { range: DateRange }): ReactElement | null {
  const { t } = useTranslation();
  const report = useReport(range);
  if (!report) return null;
  const { pressureAndPulse, salt, weight, steps } = report.charts;
  return (
    <>
      <SectionHeader title={t('report.contents')} />
      <ListCard>
        <ChartRow kind="pressure" chart={pressureAndPulse} />
        <ListRow
          leading={<IconTile icon={Pill} color="medication" />}
          title={t('report.doses')}
          description={describeAdherence(report.adherence).detail}
        />
        <ChartRow kind="salt" chart={salt} />
        <ChartRow kind="weight" chart={weight} />
        <ChartRow kind="steps" chart={steps} />
      </ListCard>
    </>
  );
}
