import { Button } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorToken } from '@/hooks/useColor';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Button isIconOnly variant="tertiary" aria-label={label} onPress={() => onPress()} {...props}>
      <Icon icon={icon} color={color} />
    </Button>
  );
}
