import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useIsNarrow } from '@/hooks/useTextWidth';
import { PressableCard } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** One of three shortcuts in a wrapping row. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <PressableCard onPress={onPress} className="min-w-[29%] grow items-center gap-2 px-2 py-3.5">
      <IconTile icon={icon} />
      <Text className={cn('text-center font-semibold', isNarrow && 'text-sm')}>{label}</Text>
    </PressableCard>
  );
}
