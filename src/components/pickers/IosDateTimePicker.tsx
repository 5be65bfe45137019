import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useColor } from '@/hooks/useColor';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import { PickerModal } from './PickerModal';

export function IosDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selection, setSelection] = useState(value);
  const accentColor = useColor('accent');
  return (
    <PickerModal title={title} onConfirm={() => onConfirm(selection)} onCancel={onCancel}>
      <NativeDateTimePicker
        aria-label={title}
        mode={mode === 'birthDate' ? 'date' : mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={accentColor}
        onValueChange={(_event, selectedValue) => setSelection(selectedValue)}
      />
    </PickerModal>
  );
}
