import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/hooks/useColor';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  message: string;
  /** Buttons of size `md`. */
  children?: ReactNode;
}

/** A banner card for something that needs the user's attention. */
export function Notice({
  icon,
  color = 'warning',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View aria-live="polite" className="flex-row gap-3">
        {!isLargeText && <IconTile icon={icon} color={color} />}
        <View className="flex-1 gap-0.5">
          <Text className="font-semibold">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </Card>
  );
}
