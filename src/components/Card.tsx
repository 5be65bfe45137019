import { PressableFeedback } from 'heroui-native/pressable-feedback';
import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/hooks/useColor';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  className?: string;
  testID?: string;
}

export function Card({ className, ...props }: CardProps): ReactElement {
  return <Surface className={cn('gap-3', className)} {...props} />;
}

interface PressableCardProps extends CardProps {
  onPress: () => void;
  /** Without it, screen readers read the card's text. */
  accessibilityLabel?: string;
}

export function PressableCard({
  className,
  onPress,
  accessibilityLabel,
  ...props
}: PressableCardProps): ReactElement {
  return (
    <PressableFeedback
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={cn('gap-3 rounded-3xl bg-surface p-4', className)}
      {...props}
    />
  );
}

interface CardHeaderProps {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function CardHeader({ icon, color, title, children }: CardHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}
