import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { range } from 'es-toolkit/math';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeButton } from '@/components/BadgeButton';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { DateTimeTrigger } from '@/components/pickers/DateTimeTrigger';
import { parseLocalDate, toLocalDate, type DateRange, type LocalDate } from '@/domain/localDate';
import { getWeekEnd, getWeekIndex, getWeekRange } from '@/domain/notebook';
import { firstWeekdayIndex } from '@/i18n/locale';
import { ListLayout } from '@/layouts/List.layout';
import { StackLayout } from '@/layouts/Stack.layout';
import { findNotebookRange } from '@/services/reading.service';
import { useToday } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';
import { AddReadingButton } from './components/AddReadingButton';
import { NotebookWeek } from './components/NotebookWeek';

function EmptyNotebook({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackLayout
      title={t('bloodPressure.notebook.title')}
      footer={<AddReadingButton target={{ date: today }} />}
    >
      <EmptyState
        icon={NotebookText}
        title={t('bloodPressure.noReadings')}
        message={t('bloodPressure.notebook.emptyMessage')}
        className="grow"
      >
        <Button
          variant="secondary"
          size="md"
          label={t('bloodPressure.guide.title')}
          onPress={() => navigation.navigate('MeasuringGuide')}
        />
      </EmptyState>
    </StackLayout>
  );
}

interface WeekListProps {
  notebookRange: DateRange;
  initialDate: LocalDate;
  today: LocalDate;
}

/**
 * The list holds only week indexes. Each week reads its own readings when it comes on screen. Going
 * to a date restarts the list there: FlashList cannot scroll exactly to a far, unmeasured item.
 */
function WeekList({ notebookRange, initialDate, today }: WeekListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const lastWeekEnd = getWeekEnd(notebookRange.end, firstWeekdayIndex);
  const firstWeekIndex = selectedDate >= today ? 0 : getWeekIndex(selectedDate, lastWeekEnd);
  const lastWeekIndex = Math.max(firstWeekIndex, getWeekIndex(notebookRange.start, lastWeekEnd));

  return (
    <ListLayout
      title={t('bloodPressure.notebook.title')}
      headerAction={
        <DateTimeTrigger
          mode="date"
          title={t('bloodPressure.notebook.goToDate')}
          value={parseLocalDate(selectedDate)}
          maximumDate={parseLocalDate(notebookRange.end)}
          onChange={(date) => setSelectedDate(toLocalDate(date))}
        >
          {(openPicker) => (
            <IconButton
              icon={CalendarDays}
              label={t('bloodPressure.notebook.goToDate')}
              onPress={openPicker}
            />
          )}
        </DateTimeTrigger>
      }
      footer={<AddReadingButton target={{ date: today }} />}
    >
      {firstWeekIndex > 0 && (
        <View className="flex-row flex-wrap gap-x-2 px-4">
          <BadgeButton
            icon={ChevronUp}
            color="accent"
            label={t('bloodPressure.notebook.nextWeek')}
            onPress={() => setSelectedDate(getWeekRange(firstWeekIndex - 1, lastWeekEnd).start)}
          />
          <BadgeButton
            icon={ChevronsUp}
            color="accent"
            label={t('bloodPressure.notebook.thisWeek')}
            onPress={() => setSelectedDate(today)}
          />
        </View>
      )}
      <FlashList
        key={firstWeekIndex}
        data={range(firstWeekIndex, lastWeekIndex + 1)}
        keyExtractor={String}

        renderItem={({ item: weekIndex }) => (
          <NotebookWeek week={getWeekRange(weekIndex, lastWeekEnd)} lastDate={notebookRange.end} />
        )}
      />
    </ListLayout>
  );
}

type NotebookScreenProps = StaticScreenProps<{ date: LocalDate } | undefined>;

export function NotebookScreen({ route: { params } }: NotebookScreenProps): ReactElement {
  const today = useToday();
  const notebookRange = findNotebookRange(useRecords('bpReading'), today);
  if (!notebookRange) return <EmptyNotebook today={today} />;
  return (
    <WeekList notebookRange={notebookRange} initialDate={params?.date ?? today} today={today} />
  );
}
