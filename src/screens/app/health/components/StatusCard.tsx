import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { STATUS_ACTIONS } from '../hooks/useHealthAction';
import { useHealthConnection } from '../hooks/useHealthConnection';
import { useImportHistory } from '../hooks/useImportHistory';
import { DataFlowIllustration } from './DataFlowIllustration';
import { HealthActionButton } from './HealthActionButton';

export function StatusCard(): ReactElement {
  const { status, icon, color, title, message } = useHealthConnection();
  const { lastCheckedText } = useImportHistory();
  useAnnouncement(title);
  const actionNames = STATUS_ACTIONS[status];
  return (
    <Card className="pt-6">
      <View className="items-center">
        {status === 'disconnected' ? (
          <DataFlowIllustration />
        ) : (
          <IconTile icon={icon} color={color} size="xl" />
        )}
      </View>
      <View aria-live="polite" className="gap-1.5 py-1">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted">{message}</Text>
      </View>
      {actionNames.map((actionName, index) => (
        <HealthActionButton
          key={actionName}
          actionName={actionName}
          variant={index === 0 ? 'primary' : 'secondary'}
        />
      ))}
      {actionNames.includes('import') && lastCheckedText !== null && (
        <Text variant="secondary" className="text-center">
          {lastCheckedText}
        </Text>
      )}
    </Card>
  );
}
