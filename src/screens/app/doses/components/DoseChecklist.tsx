import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { groupDoses, listAsNeededEntries, listLastNightDoses } from '@/domain/doseChecklist';
import { listDoses } from '@/domain/doses';
import { shiftDate, toLocalDate, type LocalDate } from '@/domain/localDate';
import { useNow } from '@/stores/clock.store';
import { useMedicationRecords } from '@/stores/medicationRecords';
import { useReminderProblem } from '../hooks/useReminderProblem';
import { AsNeededSection } from './AsNeededSection';
import { DoseGroupSection } from './DoseGroupSection';
import { ReminderNotice } from './ReminderNotice';

function NoDosesRow({ canAddMedication }: { canAddMedication: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tile = <IconTile icon={Pill} color="medication" />;
  if (!canAddMedication) return <ListRow leading={tile} title={t('doses.noDoses')} />;
  return (
    <ListRow
      leading={tile}
      title={t('doses.addTitle')}
      description={t('doses.addHint')}
      onPress={() => navigation.navigate('DrugSearch')}
    />
  );
}

interface DoseChecklistProps extends Pick<ViewProps, 'onLayout'> {
  date: LocalDate;
}

export function DoseChecklist({ date, onLayout }: DoseChecklistProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const records = useMedicationRecords({ start: shiftDate(date, -1), end: date });
  const reminderProblem = useReminderProblem();

  const doses = listDoses([date], records, now);
  const lastNightDoses = date === toLocalDate(now) ? listLastNightDoses(records, now) : [];
  const groups = groupDoses([...lastNightDoses, ...doses]);
  const asNeededEntries = listAsNeededEntries(date, records);
  const takenCount = doses.filter(({ state }) => state === 'taken').length;
  const progress = t('doses.progress', { takenCount, doseCount: doses.length });

  return (
    <View testID="dose-checklist" className="gap-3" onLayout={onLayout}>
      <SectionHeader title={t('doses.title')} detail={doses.length > 0 ? progress : undefined} />
      <ListCard>
        {groups.map((group) => (
          <DoseGroupSection key={group.id} group={group} isLastNight={group.date < date} />
        ))}
        {asNeededEntries.length > 0 && <AsNeededSection date={date} entries={asNeededEntries} />}
        {groups.length === 0 && asNeededEntries.length === 0 && (
          <NoDosesRow canAddMedication={records.medications.length === 0} />
        )}
      </ListCard>
      {/* Medications that were restored on a new phone have never raised the system's prompt. */}
      {reminderProblem === 'undetermined' && doses.length > 0 && <ReminderNotice />}
    </View>
  );
}
