import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View className="mt-2 flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
      <Text variant="heading" role="heading" className="shrink">
        {title}
      </Text>
      {detail !== undefined && <Text className="shrink text-muted">{detail}</Text>}
    </View>
  );
}
