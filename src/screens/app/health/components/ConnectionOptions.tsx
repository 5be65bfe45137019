import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showDialog } from '@/components/Dialog';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { useHealthPlatform } from '@/hooks/useHealthPlatform';
import { useSave } from '@/hooks/useSave';
import { disconnectHealthData } from '@/services/health/healthImport.service';
import { useHealthAction } from '../hooks/useHealthAction';
import { useHealthConnection } from '../hooks/useHealthConnection';

export function ConnectionOptions(): ReactElement {
  const { t } = useTranslation();
  const runSave = useSave();
  const { permissionHint } = useHealthPlatform();
  const { permissions } = useHealthConnection();
  const settingsAction = useHealthAction('openSettings');

  function confirmDisconnect(): void {
    showDialog({
      title: t('health.disconnect.title'),
      message: t('health.disconnect.message'),
      actions: [
        {
          label: t('health.disconnect.action'),
          variant: 'danger',
          onPress: () => runSave(disconnectHealthData),
        },
      ],
    });
  }

  return (
    <ListCard>
      {permissions && (
        <ListRow
          leading={<IconTile icon={settingsAction.icon} />}
          title={t('health.permissions.title')}
          description={permissionHint}
          onPress={settingsAction.onPress}
        />
      )}
      <ListRow
        isDestructive
        leading={<IconTile icon={Unlink} color="danger" />}
        title={t('health.disconnect.action')}
        onPress={confirmDisconnect}
      />
    </ListCard>
  );
}
