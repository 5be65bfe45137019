import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/Divider';
import { ImportDetails } from '@/components/measurements/ImportDetails';
import { ToggleHiddenButton } from '@/components/measurements/MeasurementActions';
import { Sheet, useSheetControl } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { getMeasurementDateTime } from '@/domain/measurementTime';
import type { WeightEntry } from '@/domain/records';
import { formatRelativeDateTime } from '@/i18n/formatDate';
import { formatWeight } from '@/i18n/formatNumber';
import { useToday } from '@/stores/clock.store';

interface ImportedWeightSheetProps {
  entry: WeightEntry;
  onClosed: () => void;
}

export function ImportedWeightSheet({ entry, onClosed }: ImportedWeightSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheetControl();
  const today = useToday();
  return (
    <Sheet
      control={sheet}
      title={t('bloodPressure.measurement.weightEntry.importedTitle')}
      onClosed={onClosed}
      footer={
        <ToggleHiddenButton type="weightEntry" measurement={entry} onDone={sheet.closeSheet} />
      }
    >
      <View>
        <Text variant="figure">{formatWeight(entry.kg)}</Text>
        <Text variant="secondary">
          {formatRelativeDateTime(getMeasurementDateTime(entry), today)}
        </Text>
      </View>
      <Divider />
      <ImportDetails measurement={entry} />
    </Sheet>
  );
}
