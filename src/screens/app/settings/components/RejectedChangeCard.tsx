import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { showDialog } from '@/components/Dialog';
import { IconTile } from '@/components/IconTile';
import { ListRowContent } from '@/components/List';
import { Text } from '@/components/Text';
import { useSave } from '@/hooks/useSave';
import { discardRejectedChange, retryRejectedChange } from '@/services/sync/sync.service';
import { useRecords } from '@/stores/record.store';
import type { RejectedChange } from '@/stores/sync.store';
import { useRecordEditor } from '../hooks/useRecordEditor';
import { RECORD_ICONS } from '../recordIcons';
import { describeChange, getRejectionReason } from '../rejectionText';

export function RejectedChangeCard({ change, field, stored }: RejectedChange): ReactElement {
  const { t } = useTranslation();
  const runSave = useSave();
  const medications = useRecords('medication');
  const openEditor = useRecordEditor(change);
  const reason = getRejectionReason(field);
  const description = describeChange(change, medications);
  const fixAction =
    openEditor && reason !== 'clock'
      ? { label: t('sync.fix'), onPress: openEditor }
      : { label: t('common.tryAgain'), onPress: () => runSave(() => retryRejectedChange(change)) };

  function confirmDiscard(): void {
    showDialog({
      title: t('sync.discard.title'),
      message: stored?.data
        ? t('sync.discard.restoreMessage', { record: describeChange(stored, medications) })
        : t('sync.discard.removeMessage', { record: description }),
      actions: [
        {
          label: t('sync.discard.confirm'),
          variant: 'danger',
          onPress: () => runSave(() => discardRejectedChange(change)),
        },
      ],
    });
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <ListRowContent
          leading={<IconTile {...RECORD_ICONS[change.type]} />}
          title={t(`sync.recordTypes.${change.type}`)}
          description={description}
        />
      </View>
      <Text>{t(`sync.reasons.${reason}`)}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button size="md" className="grow" {...fixAction} />
        <Button
          variant="tertiary"
          size="md"
          className="grow"
          label={t('sync.discard.action')}
          onPress={confirmDiscard}
        />
      </View>
    </Card>
  );
}
