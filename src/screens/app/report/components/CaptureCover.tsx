import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '@/components/Text';
import { useColor } from '@/hooks/useColor';

/** Hides the report while it is redrawn for the image, so that a dark screen does not flash. */
export function CaptureCover(): ReactElement {
  const { t } = useTranslation();
  const color = useColor('accent');
  return (
    <View className="absolute inset-0 items-center justify-center gap-4 bg-background px-4">
      <ActivityIndicator aria-hidden size="large" color={color} />
      <Text variant="strong" aria-live="polite" className="text-center">
        {t('report.preparingImage')}
      </Text>
    </View>
  );
}
