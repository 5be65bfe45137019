import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColor, type ColorToken } from '@/hooks/useColor';
import { Icon } from './Icon';

const SIZES = {
  md: { className: 'size-10 rounded-xl', iconSize: 22 },
  lg: { className: 'size-14 rounded-2xl', iconSize: 26 },
  xl: { className: 'size-20 rounded-3xl', iconSize: 36 },
};

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: keyof typeof SIZES;
}

/** An icon on a rounded tile that is tinted with its colour. */
export function IconTile({ icon, color = 'accent', size = 'md' }: IconTileProps): ReactElement {
  const backgroundColor = useColor(color);
  return (
    <View className={cn('items-center justify-center overflow-hidden', SIZES[size].className)}>
      <View className="absolute inset-0 opacity-15" style={{ backgroundColor }} />
      <Icon icon={icon} color={color} size={SIZES[size].iconSize} />
    </View>
  );
}
