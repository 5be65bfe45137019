import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';

/** Resolves to null when the dialog is dismissed or cannot open. */
function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, value) => resolve(value),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so `datetime` is a date dialog followed by a time dialog. */
async function pickValue({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): Promise<Date | null> {
  if (mode === 'time') return openDialog({ mode, value });
  const display = mode === 'birthDate' ? 'spinner' : 'default';
  const date = await openDialog({ mode: 'date', display, value, minimumDate, maximumDate });
  return date && mode === 'datetime' ? openDialog({ mode: 'time', value: date }) : date;
}

export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const presentPicker = useEffectEvent(async (): Promise<void> => {
    const value = await pickValue(props);
    if (value) props.onConfirm(value);
    else props.onCancel();
  });
  useEffect(() => void presentPicker(), []);
  return null;
}
