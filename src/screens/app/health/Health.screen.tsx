import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/List';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { HEALTH_DATA_TYPES } from '@/domain/health/access';
import { useHealthPlatform } from '@/hooks/useHealthPlatform';
import { StackLayout } from '@/layouts/Stack.layout';
import { ConnectionOptions } from './components/ConnectionOptions';
import { DataTypeRow } from './components/DataTypeRow';
import { LastImportCard } from './components/LastImportCard';
import { StatusCard } from './components/StatusCard';
import { useHealthConnection } from './hooks/useHealthConnection';

export function HealthScreen(): ReactElement {
  const { t } = useTranslation();
  const { platformName } = useHealthPlatform();
  const { status, isEnabled, permissions } = useHealthConnection();
  return (
    <StackLayout title={t('health.title')}>
      <StatusCard />
      <LastImportCard />
      <SectionHeader title={t('health.dataTypes.title')} />
      <ListCard>
        {HEALTH_DATA_TYPES.map((type) => (
          <DataTypeRow key={type} type={type} permission={permissions?.[type]} />
        ))}
      </ListCard>
      <Text variant="secondary" className="mb-2 px-1">
        {t('health.privacy', { platform: platformName })}
      </Text>
      {status !== 'unsupported' && (
        <Notice
          icon={Smartphone}
          color="accent"
          title={t('health.partnerApp.title')}
          message={t('health.partnerApp.message', { platform: platformName })}
        />
      )}
      {isEnabled && <ConnectionOptions />}
    </StackLayout>
  );
}
