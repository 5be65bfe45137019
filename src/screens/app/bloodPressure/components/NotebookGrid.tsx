import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { PERIOD_ICONS } from '@/components/measurements/periodIcons';
import { Text } from '@/components/Text';
import { COLUMN_PERIODS, type ColumnPeriod } from '@/domain/notebook';
import type { ColorToken } from '@/hooks/useColor';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { MISSING_VALUE } from '@/i18n/formatNumber';

interface IconLabelProps {
  icon: LucideIcon;
  color?: ColorToken;
  label: string;
}

export function IconLabel({ icon, color = 'muted', label }: IconLabelProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={icon} color={color} size={16} />
      <Text variant="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function PeriodLabel({ period }: { period: ColumnPeriod }): ReactElement {
  const { t } = useTranslation();
  return <IconLabel icon={PERIOD_ICONS[period]} label={t(`bloodPressure.periods.${period}`)} />;
}

interface GridRowProps {
  heading?: ReactNode;
  renderCell: (period: ColumnPeriod) => ReactNode;
  className?: string;
}

/** A heading, a morning cell and an evening cell. At a large text size they stack, with labels. */
export function GridRow({ heading, renderCell, className }: GridRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={cn(isLargeText ? 'gap-1 py-3' : 'flex-row', className)}>
      <View className={cn('justify-center', !isLargeText && 'max-h-17 w-[27%]')}>{heading}</View>
      {COLUMN_PERIODS.map((period) => (
        <View key={period} className={cn(!isLargeText && 'flex-1')}>
          {isLargeText && <PeriodLabel period={period} />}
          {renderCell(period)}
        </View>
      ))}
    </View>
  );
}

/** A cell without a pressure, as tall as a cell with one. */
export function EmptyCell({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-17 items-start justify-center">
      {children ?? <Text className="text-muted">{MISSING_VALUE}</Text>}
    </View>
  );
}
