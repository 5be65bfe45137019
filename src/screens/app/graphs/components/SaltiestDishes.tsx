import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { DishSalt } from '@/domain/saltAnalysis';
import { formatSalt } from '@/i18n/formatNumber';

export function SaltiestDishes({ dishes }: { dishes: DishSalt[] }): ReactElement | null {
  const { t } = useTranslation();
  if (dishes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('graphs.dishes.title')} detail={t('graphs.dishes.detail')} />
      <ListCard>
        {dishes.map(({ name, servingCount, meanSaltG, totalSaltG }) => (
          <ListRow
            key={name}
            title={name}
            description={t('graphs.dishes.servings', {
              count: servingCount,
              total: formatSalt(totalSaltG),
            })}
            trailing={<Text variant="strong">{formatSalt(meanSaltG)}</Text>}
          />
        ))}
      </ListCard>
    </>
  );
}
