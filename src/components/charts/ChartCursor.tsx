import { createContext, useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { findNearestRecordedIndex, listRecordedIndexes, type Chart } from '@/domain/chart';
import type { LocalDate } from '@/domain/localDate';
import { playSelectionHaptic } from '@/platform/haptics';
import { getDateX } from '@/services/graphs/chartGeometry';
import type { ChartLayout } from '@/services/graphs/chartLayout';
import { describeDay, formatChartDate } from '@/services/graphs/chartText';
import { Text } from '../Text';

/** A drag that first moves this far sideways moves the cursor; up or down, it scrolls the screen. */
const DRAG_THRESHOLD = 8;
const TOOLTIP_GAP = 8;

/** False hides the cursors of the charts below it, for example from a captured image. */
export const ChartCursorVisibility = createContext(true);

interface ChartCursorProps {
  chart: Chart;
  layout: ChartLayout;
}

function Tooltip({ chart, layout, index }: ChartCursorProps & { index: number }): ReactElement {
  const { t } = useTranslation();
  const { area, width, height } = layout;
  const x = getDateX(area, index);
  const top = area.top - TOOLTIP_GAP;
  return (
    <>
      <View
        className="absolute w-0.5 bg-foreground opacity-50"
        style={{ left: x - 1, top, height: area.bottom - top }}
      />
      {/* The spacers keep the tooltip over the cursor and inside the chart, whatever its width. */}
      <View className="absolute -inset-x-2 flex-row" style={{ bottom: height - top }}>
        <View style={{ flex: x }} />
        <View testID="chart-tooltip" className="shrink rounded-xl bg-foreground px-3 py-1.5">
          <Text className="text-sm text-background">
            {t('graphs.tooltipDate', { date: formatChartDate(chart, index, 'weekdayMonthDay') })}
            <Text className="text-sm font-bold text-background">
              {describeDay(chart, index).join('\n')}
            </Text>
          </Text>
        </View>
        <View style={{ flex: width - x }} />
      </View>
    </>
  );
}

/** Covers a chart, and shows the values of the recorded date nearest to a tap or a sideways drag. */
export function ChartCursor({ chart, layout }: ChartCursorProps): ReactElement {
  const isVisible = useContext(ChartCursorVisibility);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const selectedIndex = listRecordedIndexes(chart).find(
    (index) => chart.dates[index] === selectedDate,
  );

  function findDate(x: number): LocalDate | undefined {
    const position = (x - getDateX(layout.area, 0)) / layout.area.dayWidth;
    const index = findNearestRecordedIndex(chart, position);
    return index === null ? undefined : chart.dates[index];
  }

  function selectDate(date: LocalDate | undefined): void {
    if (date !== selectedDate) playSelectionHaptic();
    setSelectedDate(date);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => selectDate(findDate(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => selectDate(findDate(x) === selectedDate ? undefined : findDate(x)));
  // A slow tap counts as a long press.
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(({ x }) => selectDate(findDate(x)));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(drag, Gesture.Race(tap, longPress))}
      touchAction="pan-y"
    >
      <View collapsable={false} className="absolute inset-0">
        {isVisible && selectedIndex !== undefined && (
          <Tooltip chart={chart} layout={layout} index={selectedIndex} />
        )}
      </View>
    </GestureDetector>
  );
}
