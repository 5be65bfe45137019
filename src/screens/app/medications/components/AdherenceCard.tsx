import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { computeAdherence } from '@/domain/adherence';
import { getRangeEndingOn, toLocalDate } from '@/domain/localDate';
import type { Medication } from '@/domain/records';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { joinDetails } from '@/i18n/joinDetails';
import { useNow } from '@/stores/clock.store';
import { useMedicationRecords } from '@/stores/medicationRecords';
import { ArcGauge } from './ArcGauge';

const DAY_COUNT = 30;

export function AdherenceCard({ medications }: { medications: Medication[] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const range = getRangeEndingOn(toLocalDate(now), DAY_COUNT);
  const records = useMedicationRecords(range);
  const { overall } = computeAdherence(range, { ...records, medications }, now);

  return (
    <Card className={cn('items-center gap-x-5', !isLargeText && 'flex-row')}>
      <ArcGauge ratio={overall.ratio} />
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>
        <Text variant="strong">{t('medications.adherence.title')}</Text>
        <Text variant="secondary" className="mb-2">
          {t('medications.adherence.period', { dayCount: DAY_COUNT })}
        </Text>
        {overall.ratio === null ? (
          <Text className="text-sm">{t('medications.adherence.noneDue')}</Text>
        ) : (
          <>
            <Text className="text-sm font-medium">
              {t('medications.adherence.taken', { count: overall.takenCount })}
            </Text>
            <Text className="text-sm">
              {joinDetails(
                t('medications.adherence.skipped', { count: overall.skippedCount }),
                t('medications.adherence.missed', { count: overall.missedCount }),
              )}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}
