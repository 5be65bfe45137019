import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScopedTheme, useUniwind, type ThemeName } from 'uniwind';
import { ChartCursorVisibility } from '@/components/charts/ChartCursor';
import { Text } from '@/components/Text';
import type { DateRange } from '@/domain/localDate';
import type { Report } from '@/domain/report';
import { StackLayout } from '@/layouts/Stack.layout';
import { CaptureCover } from './components/CaptureCover';
import { ReportSections } from './components/ReportSections';
import { ShareButtons } from './components/ShareButtons';
import { useReport } from './hooks/useReport';
import { useReportSharing } from './hooks/useReportSharing';

interface ShareableReportProps {
  report: Report;
  appTheme: ThemeName;
}

function ShareableReport({ report, appTheme }: ShareableReportProps): ReactElement {
  const { t } = useTranslation();
  const { contentRef, activeFormat, isCapturing, shareReport } = useReportSharing(report);
  const title = t('report.title');
  return (
    <ScopedTheme theme={appTheme}>
      <StackLayout
        title={title}
        exit="close"
        footer={
          <ShareButtons
            activeFormat={activeFormat}
            onShare={(format) => void shareReport(format)}
          />
        }
      >
        <ScopedTheme theme={isCapturing ? 'light' : appTheme}>
          <View
            ref={contentRef}
            collapsable={false}
            className="-mx-4 gap-3 bg-background px-4 pb-4"
          >
            {isCapturing && (
              <Text variant="heading" className="px-1 pt-5 text-accent">
                {title}
              </Text>
            )}
            <ChartCursorVisibility value={!isCapturing}>
              <ReportSections report={report} />
            </ChartCursorVisibility>
          </View>
        </ScopedTheme>
      </StackLayout>
      {isCapturing && <CaptureCover />}
    </ScopedTheme>
  );
}

/** The report to hand over. It is shown in the app's theme, and shared in the light one. */
export function ReportViewScreen({
  route,
}: StaticScreenProps<{ range: DateRange }>): ReactElement | null {
  const { theme } = useUniwind();
  const report = useReport(route.params.range);
  if (!report) return null;
  return (
    <ScopedTheme theme="light">
      <ShareableReport report={report} appTheme={theme} />
    </ScopedTheme>
  );
}
