import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/formatNumber';
import { useRecords } from '@/stores/record.store';
import { RECORD_ICONS } from '../recordIcons';

const COUNTED_TYPES = ['bpReading', 'meal', 'medication', 'weightEntry', 'stepDay'] as const;

function RecordCountRow({ type }: { type: (typeof COUNTED_TYPES)[number] }): ReactElement {
  const { t } = useTranslation();
  const recordCount = useRecords(type).listAll().length;
  return (
    <ListRow
      leading={<IconTile {...RECORD_ICONS[type]} />}
      title={t(`settings.deleteAccount.counts.${type}`)}
      trailing={<Text variant="strong">{formatNumber(recordCount)}</Text>}
    />
  );
}

export function RecordCountList(): ReactElement {
  return (
    <ListCard>
      {COUNTED_TYPES.map((type) => (
        <RecordCountRow key={type} type={type} />
      ))}
    </ListCard>
  );
}
