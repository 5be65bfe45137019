import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { MealDraft } from '@/domain/mealDrafts';
import { useSave } from '@/hooks/useSave';
import { i18n } from '@/i18n';
import { StackLayout } from '@/layouts/Stack.layout';
import { retryEstimate, startManualEntry } from '@/services/meals/mealDraft.service';
import { useIsOnline } from '@/stores/network.store';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftStatus } from './DraftStatus';
import { MealBanner } from './MealPhoto';

function describeDraft(draft: MealDraft, isOnline: boolean): { title: string; hint: string } {
  if (draft.status === 'failed') {
    const hintKey = draft.failure === 'rateLimited' ? 'rateLimitHint' : 'failureHint';
    return {
      title: i18n.t(`meals.draft.failures.${draft.failure}`),
      hint: i18n.t(`meals.draft.${hintKey}`),
    };
  }
  const key = isOnline ? 'progress' : 'offline';
  return { title: i18n.t(`meals.draft.${key}`), hint: i18n.t(`meals.draft.${key}Hint`) };
}

/** A draft that has no dishes yet: its estimate is waiting, running or failed. */
export function PendingDraft({ draft }: { draft: MealDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSave = useSave();
  const isOnline = useIsOnline();
  const { title, hint } = describeDraft(draft, isOnline);
  const hasFailed = draft.status === 'failed';

  return (
    <StackLayout
      title={t(`meals.slots.${draft.meal.slot}`)}
      exit="close"
      headerAction={
        <DiscardDraftButton mealId={draft.meal.id} onDiscarded={() => navigation.goBack()} />
      }
      footer={
        <>
          {!hasFailed && (
            <Button
              variant={isOnline ? 'tertiary' : 'primary'}
              label={t('meals.draft.checkLater')}
              onPress={() => navigation.goBack()}
            />
          )}
          <Button
            variant={hasFailed ? 'primary' : 'tertiary'}
            label={t('meals.enterManually')}
            onPress={() => runSave(() => startManualEntry(draft))}
          />
          {hasFailed && (
            <Button
              variant="tertiary"
              label={t('common.tryAgain')}
              onPress={() => runSave(() => retryEstimate(draft))}
            />
          )}
        </>
      }
    >
      <MealBanner meal={draft.meal} className="min-h-52 grow">
        <View className="absolute inset-0 items-center justify-center bg-black/20 p-4">
          <View className="max-w-full rounded-3xl bg-surface px-5 py-3">
            <DraftStatus draft={draft} />
          </View>
        </View>
      </MealBanner>
      <Card className="gap-1.5 py-6">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted">{hint}</Text>
      </Card>
    </StackLayout>
  );
}
