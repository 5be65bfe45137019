import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/localDate';
import type { MealDraft } from '@/domain/mealDrafts';
import { getMealDateTime } from '@/domain/meals';
import type { Meal } from '@/domain/records';
import { formatRelativeDateTime } from '@/i18n/formatDate';
import { useToday } from '@/stores/clock.store';
import { useMealQueueStore } from '@/stores/mealQueue.store';
import { useRecords } from '@/stores/record.store';
import { formatDishNames } from '../formatMeal';
import { DraftStatus } from './DraftStatus';
import { MealRow } from './MealRow';

function DraftRow({ draft }: { draft: MealDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { meal } = draft;
  return (
    <MealRow
      isDraft
      meal={meal}
      onPress={() => navigation.navigate('MealDraft', { mealId: meal.id })}
    >
      <Text variant="strong">{t(`meals.slots.${meal.slot}`)}</Text>
      <Text variant="secondary">{formatRelativeDateTime(getMealDateTime(meal), today)}</Text>
      <DraftStatus draft={draft} variant="secondary" />
    </MealRow>
  );
}

function SavedMealRow({ meal }: { meal: Meal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MealRow meal={meal} onPress={() => navigation.navigate('MealDetail', { mealId: meal.id })}>
      <Text variant="strong">{t(`meals.slots.${meal.slot}`)}</Text>
      <Text variant="secondary" numberOfLines={2}>
        {formatDishNames(meal)}
      </Text>
    </MealRow>
  );
}

/** Lists the drafts of every date, so that none is forgotten, above the saved meals of `date`. */
export function MealList({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useMealQueueStore((state) => state.drafts);
  const meals = useRecords('meal').listInRange({ start: date, end: date });
  return (
    <>
      <SectionHeader
        title={t('meals.title')}
        detail={drafts.length > 0 ? t('meals.draftCount', { count: drafts.length }) : undefined}
      />
      <ListCard>
        {drafts.map((draft) => (
          <DraftRow key={draft.meal.id} draft={draft} />
        ))}
        {meals.map((meal) => (
          <SavedMealRow key={meal.id} meal={meal} />
        ))}
        {drafts.length === 0 && meals.length === 0 && (
          <ListRow
            leading={<IconTile icon={Camera} color="salt" />}
            title={t('meals.empty')}
            description={t('meals.emptyHint')}
            onPress={() => navigation.navigate('AddMeal', { date })}
          />
        )}
      </ListCard>
    </>
  );
}
