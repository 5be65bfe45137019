import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { showDialog } from '@/components/Dialog';
import { FieldError } from '@/components/form/Field';
import { ListCard } from '@/components/List';
import { Text } from '@/components/Text';
import { useShowToast } from '@/hooks/useShowToast';
import { StackLayout } from '@/layouts/Stack.layout';
import { deleteAccount } from '@/services/account/signOut.service';
import { useIsOnline } from '@/stores/network.store';
import { useDeviceAccountStore } from '@/stores/session.store';
import { ExportRow } from './components/ExportRow';
import { RecordCountList } from './components/RecordCountList';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const email = useDeviceAccountStore((state) => state.account?.email ?? '');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  function startDeletion(): void {
    setStatus('deleting');
    deleteAccount().then(
      () => showToast(t('settings.deleteAccount.deleted')),
      () => setStatus('failed'),
    );
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage'),
      actions: [
        { label: t('settings.deleteAccount.confirm'), variant: 'danger', onPress: startDeletion },
      ],
    });
  }

  return (
    <StackLayout
      title={t('settings.deleteAccount.title')}
      footer={
        <>
          {!isOnline && <FieldError message={t('settings.deleteAccount.offline')} />}
          {isOnline && status === 'failed' && (
            <FieldError message={t('settings.deleteAccount.failed')} />
          )}
          <Button
            variant="danger"
            label={t('settings.deleteAccount.action')}
            isDisabled={!isOnline}
            isLoading={status === 'deleting'}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <View className="gap-1 px-1 pb-1">
        <Text variant="title" role="heading">
          {t('settings.deleteAccount.heading')}
        </Text>
        <Text className="text-muted">{t('settings.deleteAccount.message', { email })}</Text>
      </View>
      <RecordCountList />
      <ListCard>
        <ExportRow />
      </ListCard>
    </StackLayout>
  );
}
