import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

interface DoseSectionProps {
  icon: LucideIcon;
  title: string;
  /** Shown after the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function DoseSection({ icon, title, action, children }: DoseSectionProps): ReactElement {
  return (
    <View className="gap-3 px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon icon={icon} color="muted" size={18} />
        <Text variant="secondary" role="heading" className="shrink grow basis-28 font-medium">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
