import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListLayout } from '@/layouts/List.layout';
import { listWeightMonths } from '@/services/weight.service';
import { useToday } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';
import { LatestWeightCard } from './components/LatestWeightCard';
import { WeightMonthSection } from './components/WeightMonthSection';
import { ImportedWeightSheet } from './ImportedWeight.sheet';
import { WeightSheet } from './Weight.sheet';
import type { WeightFormSubject } from './weightForm';

const MONTHS_PER_PAGE = 6;

export function WeightHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const [subject, setSubject] = useState<WeightFormSubject | null>(null);
  const months = listWeightMonths(useRecords('weightEntry'), monthCount);
  const isImported = subject !== null && 'id' in subject && subject.source === 'health';
  const clearSubject = (): void => setSubject(null);

  return (
    <ListLayout
      title={t('weight.title')}
      footer={
        <Button icon={Plus} label={t('weight.add')} onPress={() => setSubject({ date: today })} />
      }
    >
      <FlashList
        data={months}
        keyExtractor={({ firstDate }) => firstDate}
        renderItem={({ item }) => <WeightMonthSection month={item} onSelect={setSubject} />}
        onEndReached={() => setMonthCount(months.length + MONTHS_PER_PAGE)}
        // Otherwise the first entry of a new month would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={LatestWeightCard}
        ListEmptyComponent={
          <EmptyState
            icon={Weight}
            color="weight"
            title={t('weight.emptyTitle')}
            message={t('weight.emptyMessage')}
            className="mx-4 mt-32"
          />
        }
      />
      {isImported && <ImportedWeightSheet entry={subject} onClosed={clearSubject} />}
      {subject && !isImported && <WeightSheet subject={subject} onClosed={clearSubject} />}
    </ListLayout>
  );
}
