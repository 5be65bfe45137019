import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import { useImportHistory } from '../hooks/useImportHistory';

export function LastImportCard(): ReactElement | null {
  const { t } = useTranslation();
  const { lastImport } = useImportHistory();
  if (!lastImport) return null;
  return (
    <Card>
      <CardHeader icon={Download} title={t('health.lastImport')}>
        <Text variant="secondary" className="shrink">
          {lastImport.timeText}
        </Text>
      </CardHeader>
      <View className="gap-1">
        {lastImport.lines.map((line, index) => (
          <Text key={line} variant={index === 0 ? 'body' : 'secondary'}>
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
}
