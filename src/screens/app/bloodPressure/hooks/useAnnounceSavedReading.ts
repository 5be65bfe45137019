import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showDialog } from '@/components/Dialog';
import { needsVeryHighMessage } from '@/domain/bloodPressure';
import { getMeasurementDateTime, getRepeatTarget } from '@/domain/measurementTime';
import { useShowToast } from '@/hooks/useShowToast';
import { appendOtherDate } from '@/i18n/formatDate';
import type { ReadingValues } from '@/services/reading.service';
import { useToday } from '@/stores/clock.store';
import type { NewReadingTarget } from '../readingForm';

/** Returns a function that confirms a save: with a toast, or with the very-high message. */
export function useAnnounceSavedReading(
  offersSecondReading: boolean,
): (values: ReadingValues) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const today = useToday();

  function openSecondReading({ time }: ReadingValues): void {
    const target: NewReadingTarget = {
      ...getRepeatTarget(time, new Date()),
      isSecondReading: true,
    };
    // `navigate` would reuse a reading form that was opened while the toast showed.
    navigation.dispatch(StackActions.push('Reading', target));
  }

  return (values) => {
    const actions = offersSecondReading
      ? [{ label: t('bloodPressure.form.addSecond'), onPress: () => openSecondReading(values) }]
      : [];
    if (needsVeryHighMessage(values, values.time, new Date())) {
      showDialog({
        title: t('bloodPressure.veryHigh.title'),
        message: t('bloodPressure.veryHigh.message'),
        actions,
        cancelLabel: t('common.close'),
      });
    } else {
      const date = values.time ? getMeasurementDateTime(values.time).date : today;
      showToast(appendOtherDate(t('bloodPressure.form.saved'), date, today), actions[0]);
    }
  };
}
