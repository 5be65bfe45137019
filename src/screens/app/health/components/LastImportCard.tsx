import { cn } from 'heroui-native/utils';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CardHeader } from '@/components/Card';
import { Text } from '@/components/Text';
import { WRITE_COUNT_KEYS } from '@/domain/health/importResult';
import { useHealthPlatform } from '@/hooks/useHealthPlatform';
import { useIsLargeText } from '@/hooks/useTextWidth';
import { formatImportNotes } from '@/i18n/formatImportResult';
import { formatNumber } from '@/i18n/formatNumber';
import { useImportHistory } from '../hooks/useImportHistory';

export function LastImportCard(): ReactElement | null {
  const { t } = useTranslation();
  const { platformName } = useHealthPlatform();
  const isLargeText = useIsLargeText();
  const { lastImport } = useImportHistory();
  if (!lastImport) return null;

  const { timeText, counts } = lastImport;
  return (
    <Card>
      <CardHeader icon={Download} title={t('health.lastImport.title')}>
        <Text variant="secondary" className="shrink">
          {timeText}
        </Text>
      </CardHeader>
      <View className={cn('gap-2', !isLargeText && 'flex-row')}>
        {WRITE_COUNT_KEYS.map((key) => (
          <View key={key} accessible className="shrink grow">
            <Text variant="title">{formatNumber(counts[key])}</Text>
            <Text variant="secondary">{t(`health.lastImport.${key}`, { count: counts[key] })}</Text>
          </View>
        ))}
      </View>
      {formatImportNotes(counts, platformName).map((note) => (
        <View key={note} className="rounded-xl bg-fill px-3 py-2">
          <Text variant="secondary" className="text-foreground">
            {note}
          </Text>
        </View>
      ))}
    </Card>
  );
}
