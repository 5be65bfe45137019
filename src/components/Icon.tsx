import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColor, type ColorToken } from '@/hooks/useColor';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 22,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const resolvedColor = useColor(color);
  return (
    <View aria-hidden>
      <Glyph color={resolvedColor} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
