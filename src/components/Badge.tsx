import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColor, type ColorToken } from '@/hooks/useColor';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorToken;
  size?: 'sm' | 'md';
}

/** A static pill. HeroUI's Chip is always pressable, so it would swallow a tap on its row. */
export function Badge({
  label,
  icon,
  color = 'foreground',
  size = 'sm',
}: BadgeProps): ReactElement {
  const textColor = useColor(color);
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-3xl bg-fill px-3 py-1.5">
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text
        className={cn('shrink font-medium', size === 'sm' && 'text-sm')}
        style={{ color: textColor }}
      >
        {label}
      </Text>
    </View>
  );
}
