import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColor, type ColorToken } from '@/hooks/useColor';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { Icon } from './Icon';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'accent-foreground',
  secondary: 'accent',
  tertiary: 'foreground',
  ghost: 'accent',
  danger: 'danger-foreground',
  'danger-soft': 'danger',
} satisfies Record<string, ColorToken>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  /** `lg` (56 dp) is for a screen's main actions, `md` (48 dp) for actions inside cards. */
  size?: 'md' | 'lg';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  className?: string;
}

/** A pill button that grows with its label. Its icon gives way at a large text size. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'lg',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = useColor(CONTENT_COLORS[variant]);
  return (
    <HeroButton
      variant={variant}
      size={size}
      isDisabled={isDisabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className={cn(
        'h-auto max-w-full gap-2 px-4 py-2',
        size === 'lg' ? 'min-h-14' : 'min-h-12',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && !isLargeText && (
        <Icon icon={icon} color={CONTENT_COLORS[variant]} size={20} />
      )}
      <Text
        variant={size === 'lg' ? 'strong' : 'body'}
        className="shrink text-center font-semibold"
        style={{ color }}
      >
        {label}
      </Text>
    </HeroButton>
  );
}
