import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabLayout } from '@/layouts/Tab.layout';
import { AddReadingTile } from '../bloodPressure/components/AddReadingTile';
import { PressureCard } from '../bloodPressure/components/PressureCard';
import { DoseChecklist } from '../doses/components/DoseChecklist';
import { DueDosesCard } from '../doses/components/DueDosesCard';
import { StepsCard } from '../health/components/StepsCard';
import { AddMealTile } from '../meals/components/AddMealTile';
import { MealList } from '../meals/components/MealList';
import { SyncNotice } from '../settings/components/SyncNotice';
import { AddWeightTile } from '../weight/components/AddWeightTile';
import { WeightCard } from '../weight/components/WeightCard';
import { DateSelector } from './components/DateSelector';
import { SaltCard } from './components/SaltCard';
import { useNotificationNavigation } from './hooks/useNotificationNavigation';
import { useSelectedDate } from './hooks/useSelectedDate';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const [date, selectDate] = useSelectedDate();
  const { scrollRef, onChecklistLayout } = useNotificationNavigation(selectDate);
  return (
    <TabLayout anchorsContent title={t('common.appName')} scrollRef={scrollRef}>
      <DateSelector date={date} onChange={selectDate} />
      <DueDosesCard date={date} />
      <SaltCard date={date} />
      <PressureCard date={date} />
      <View className="flex-row flex-wrap gap-3">
        <AddMealTile date={date} />
        <AddReadingTile date={date} />
        <AddWeightTile date={date} />
      </View>
      <DoseChecklist date={date} onLayout={onChecklistLayout} />
      <SyncNotice />
      <MealList date={date} />
      <View className="flex-row flex-wrap gap-3">
        <StepsCard date={date} />
        <WeightCard date={date} />
      </View>
    </TabLayout>
  );
}
