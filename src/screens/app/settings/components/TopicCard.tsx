import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import type { ColorToken } from '@/hooks/useColor';

interface TopicCardProps {
  icon: LucideIcon;
  color: ColorToken;
  title: string;
  message: string;
}

export function TopicCard({ message, ...header }: TopicCardProps): ReactElement {
  return (
    <Card>
      <CardHeader {...header} />
      <Text>{message}</Text>
    </Card>
  );
}
