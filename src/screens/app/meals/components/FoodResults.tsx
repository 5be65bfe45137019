import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Food } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { buildFoodDish } from '@/domain/dishes';
import type { SearchState } from '@/hooks/useCatalogueSearch';
import { DishOptions } from './DishOptions';

const EMPTY_STATE_ICONS = { idle: Search, offline: CloudOff, noMatch: SearchX };

interface FoodResultsProps {
  search: SearchState<Food>;
  onSelect: (food: Food) => void;
}

export function FoodResults({ search, onSelect }: FoodResultsProps): ReactElement {
  const { t } = useTranslation();

  if (search.status === 'loading') return <ListSkeleton label={t('meals.search.loading')} />;
  if (search.status === 'failed') {
    return (
      <EmptyState icon={TriangleAlert} color="warning" title={t('meals.search.failed')}>
        <Button
          variant="secondary"
          size="md"
          label={t('common.tryAgain')}
          onPress={search.retrySearch}
        />
      </EmptyState>
    );
  }
  if (search.status === 'loaded' && search.items.length > 0) {
    return (
      <DishOptions
        title={t('meals.search.foods')}
        options={search.items.map((food) => ({
          dish: buildFoodDish(food),
          onPress: () => onSelect(food),
        }))}
      />
    );
  }
  const state = search.status === 'loaded' ? 'noMatch' : search.status;
  return (
    <EmptyState
      icon={EMPTY_STATE_ICONS[state]}
      title={t(`meals.search.${state}`)}
      message={t(`meals.search.${state}Hint`)}
    />
  );
}
