import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackLayout } from '@/layouts/Stack.layout';
import { TopicCard } from './components/TopicCard';
import { RECORD_ICONS } from './recordIcons';

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('settings.credits.title')}>
      <TopicCard
        {...RECORD_ICONS.medication}
        title={t('settings.credits.drugs.title')}
        message={t('settings.credits.drugs.message')}
      />
      <TopicCard
        {...RECORD_ICONS.meal}
        title={t('settings.credits.foods.title')}
        message={t('settings.credits.foods.message')}
      />
    </StackLayout>
  );
}
