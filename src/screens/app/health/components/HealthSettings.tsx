import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { useHealthPlatform } from '@/hooks/useHealthPlatform';
import { useHealthAction } from '../hooks/useHealthAction';
import { useHealthConnection } from '../hooks/useHealthConnection';
import { useImportHistory } from '../hooks/useImportHistory';

export function HealthSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platformName } = useHealthPlatform();
  const { status, isEnabled } = useHealthConnection();
  const importAction = useHealthAction('import');
  const { lastCheckedText } = useImportHistory();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Heart} color="pulse" />}
        title={platformName}
        description={t(`health.statuses.${status}.label`)}
        onPress={() => navigation.navigate('Health')}
      />
      {isEnabled && (
        <ListRow
          leading={<IconTile icon={importAction.icon} />}
          title={importAction.label}
          description={lastCheckedText ?? undefined}
          onPress={importAction.onPress}
        />
      )}
    </ListCard>
  );
}
