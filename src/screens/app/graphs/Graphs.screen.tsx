import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabLayout } from '@/layouts/Tab.layout';

export function GraphsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabLayout title={t('common.tabs.Graphs')}>{null}</TabLayout>;
}
