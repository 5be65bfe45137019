import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { LIST_ROW_CLASS_NAME } from '@/components/List';
import { Text } from '@/components/Text';
import type { HealthDataType, ReadPermission } from '@/domain/health/access';
import type { ColorToken } from '@/hooks/useColor';
import { useIsLargeText } from '@/hooks/useTextWidth';

const TYPE_ICONS: Record<HealthDataType, { icon: LucideIcon; color: ColorToken }> = {
  bloodPressure: { icon: HeartPulse, color: 'systolic' },
  heartRate: { icon: Activity, color: 'pulse' },
  weight: { icon: Weight, color: 'weight' },
  steps: { icon: Footprints, color: 'steps' },
};

const PERMISSION_CLASS_NAMES: Record<ReadPermission, string> = {
  granted: 'font-semibold text-success',
  denied: 'font-semibold text-warning',
  unknown: 'font-semibold text-muted',
};

interface DataTypeRowProps {
  type: HealthDataType;
  permission?: ReadPermission;
}

/** Unlike a ListRow, it keeps the status beside the name, so the purpose has the full width. */
export function DataTypeRow({ type, permission }: DataTypeRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View accessible className={LIST_ROW_CLASS_NAME}>
      {!isLargeText && <IconTile {...TYPE_ICONS[type]} />}
      <View className="flex-1 py-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text className="shrink font-medium">{t(`health.dataTypes.${type}.name`)}</Text>
          {permission && (
            <Text variant="secondary" className={PERMISSION_CLASS_NAMES[permission]}>
              {t(`health.permissions.${permission}`)}
            </Text>
          )}
        </View>
        <Text variant="secondary">{t(`health.dataTypes.${type}.purpose`)}</Text>
      </View>
    </View>
  );
}
