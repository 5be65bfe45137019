import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/hooks/useColor';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  message?: string;
  /** The action to take next. */
  children?: ReactNode;
  className?: string;
}

/** Replaces content that is empty, offline, denied or failed. */
export function EmptyState({
  icon,
  color,
  title,
  message,
  children,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View className={cn('items-center justify-center gap-4 px-2 py-8', className)}>
      <IconTile icon={icon} color={color} size="xl" />
      <View className="gap-1.5 self-stretch">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        {message !== undefined && <Text className="text-center text-muted">{message}</Text>}
      </View>
      {children}
    </View>
  );
}
