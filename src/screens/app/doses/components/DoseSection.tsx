import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

interface DoseSectionProps {
  icon: LucideIcon;
  title: string;
  status?: string;
  /** Shown after the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function DoseSection({
  icon,
  title,
  status,
  action,
  children,
}: DoseSectionProps): ReactElement {
  return (
    <View className="gap-2 px-4 py-3.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon icon={icon} color="muted" size={18} />
        <View className="grow basis-28 flex-row flex-wrap gap-x-2">
          <Text variant="secondary" role="heading" className="shrink font-medium">
            {title}
          </Text>
          {status !== undefined && (
            <Text variant="secondary" className="font-semibold text-accent">
              {status}
            </Text>
          )}
        </View>
        {action}
      </View>
      <View className="gap-4">{children}</View>
    </View>
  );
}
