import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Badge, type BadgeProps } from './Badge';

interface BadgeButtonProps extends BadgeProps {
  onPress: () => void;
  accessibilityLabel?: string;
}

/** A compact button: it looks like a badge and has a 48 dp touch target. */
export function BadgeButton({
  onPress,
  accessibilityLabel,
  ...badge
}: BadgeButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? badge.label}
      onPress={() => onPress()}
      className="min-h-12 max-w-full justify-center active:opacity-60"
    >
      <Badge {...badge} />
    </Pressable>
  );
}
