import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useHealthConnection } from '../hooks/useHealthConnection';
import { useImportHistory } from '../hooks/useImportHistory';

export function StatusCard(): ReactElement {
  const { status, icon, color, title, message } = useHealthConnection();
  const { lastCheckedText } = useImportHistory();
  return (
    <Card>
      <View aria-live="polite">
        <EmptyState icon={icon} color={color} title={title} message={message} className="px-0 py-2">
          {status === 'connected' && lastCheckedText !== null && <Badge label={lastCheckedText} />}
        </EmptyState>
      </View>
    </Card>
  );
}
