import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { ColorToken } from '@/hooks/useColor';
import { useHealthPlatform } from '@/hooks/useHealthPlatform';
import { useIsLargeText } from '@/hooks/useTextWidth';

/** Shows how a reading travels from the monitor, through the health platform, to the app. */
export function DataFlowIllustration(): ReactElement {
  const { t } = useTranslation();
  const { platformName } = useHealthPlatform();
  const isLargeText = useIsLargeText();
  const nodes: { icon: LucideIcon; color: ColorToken; label: string }[] = [
    { icon: Gauge, color: 'diastolic', label: t('health.monitor') },
    { icon: Heart, color: 'pulse', label: platformName },
    { icon: ChartLine, color: 'accent', label: t('common.appName') },
  ];
  return (
    <View aria-hidden className="w-full max-w-72 flex-row">
      {nodes.map(({ icon, color, label }, index) => (
        <Fragment key={label}>
          {index > 0 && (
            <View className="h-14 justify-center">
              <Icon icon={ArrowRight} color="muted" size={20} />
            </View>
          )}
          <View className="flex-1 items-center gap-1.5">
            <IconTile icon={icon} color={color} size="lg" />
            {!isLargeText && (
              <Text variant="secondary" className="px-1 text-center">
                {label}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
