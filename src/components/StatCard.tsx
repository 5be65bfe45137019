import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/hooks/useColor';
import { PressableCard } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface StatCardProps {
  icon: LucideIcon;
  color: ColorToken;
  label: string;
  value: string;
  onPress: () => void;
}

/** One of two small figures in a wrapping row. */
export function StatCard({ icon, color, label, value, onPress }: StatCardProps): ReactElement {
  return (
    <PressableCard
      onPress={onPress}
      className="max-w-full min-w-[47%] grow flex-row items-center pr-2"
    >
      <IconTile icon={icon} color={color} />
      <View className="shrink">
        <Text variant="secondary">{label}</Text>
        <Text variant="heading">{value}</Text>
      </View>
    </PressableCard>
  );
}
