import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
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
  return (
    <PressableCard onPress={onPress} className="min-w-[29%] grow items-center gap-2 px-1 py-3.5">
      <IconTile icon={icon} />
      <Text className="text-center font-semibold">{label}</Text>
    </PressableCard>
  );
}
