import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Measurement } from '@/services/measurement.service';
import { CardHeader } from '../Card';
import { Text } from '../Text';
import { formatSource } from './formatSource';

/** Says where an imported measurement came from, and what hiding it does. */
export function ImportDetails({ measurement }: { measurement: Measurement }): ReactElement {
  const { t } = useTranslation();
  const { hidden } = measurement;
  return (
    <View className="gap-3">
      <CardHeader
        icon={hidden ? EyeOff : Download}
        color="muted"
        title={formatSource(measurement)}
      />
      <Text className="text-muted">
        {t(`bloodPressure.measurement.${hidden ? 'hiddenHint' : 'importedHint'}`)}
      </Text>
    </View>
  );
}
