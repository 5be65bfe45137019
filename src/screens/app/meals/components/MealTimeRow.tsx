import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeButton } from '@/components/BadgeButton';
import { ListCard, ListRow } from '@/components/List';
import { DateTimeTrigger } from '@/components/pickers/DateTimeTrigger';
import { toLocalDate } from '@/domain/localDate';
import { toInstant } from '@/domain/localTime';
import { getMealDateTime, toMealTime, type MealTime } from '@/domain/meals';
import { useShowToast } from '@/hooks/useShowToast';
import { formatRelativeDateTime } from '@/i18n/formatDate';
import { useNow } from '@/stores/clock.store';

interface MealTimeRowProps {
  value: MealTime;
  onChange: (time: MealTime) => void;
}

export function MealTimeRow({ value, onChange }: MealTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const now = useNow();
  const dateTime = getMealDateTime(value);
  const label = t('meals.editor.time');
  const text = formatRelativeDateTime(dateTime, toLocalDate(now));

  // Android's time dialog has no maximum.
  function selectInstant(instant: Date): void {
    if (instant > new Date()) showToast(t('meals.editor.futureTime'));
    else onChange(toMealTime(instant));
  }

  return (
    <ListCard>
      <DateTimeTrigger
        mode="datetime"
        title={label}
        value={toInstant(dateTime)}
        maximumDate={now}
        onChange={selectInstant}
      >
        {(openPicker) => (
          <ListRow
            title={label}
            trailing={
              <BadgeButton
                size="md"
                label={text}
                accessibilityLabel={t('common.labelAndValue', { label, value: text })}
                onPress={openPicker}
              />
            }
          />
        )}
      </DateTimeTrigger>
    </ListCard>
  );
}
