import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

interface IllustrationLabelProps {
  icon: LucideIcon;
  label: string;
  /** The position within the illustration. */
  className: string;
}

export function IllustrationLabel({
  icon,
  label,
  className,
}: IllustrationLabelProps): ReactElement {
  return (
    <View
      className={cn(
        'absolute flex-row items-center gap-3 rounded-2xl bg-white p-2 pr-4 shadow-lg',
        className,
      )}
    >
      <IconTile icon={icon} color="brand" />
      <Text variant="heading" allowFontScaling={false} className="text-[20px] text-brand-text">
        {label}
      </Text>
    </View>
  );
}
