import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import { getDependencies } from '@/platform/dependencies';

interface DateTimeTriggerProps extends Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'> {
  onChange: (value: Date) => void;
  /** Renders the control that opens the picker. */
  children: (openPicker: () => void) => ReactNode;
}

/** Opens the platform's date or time picker from any control. */
export function DateTimeTrigger({
  onChange,
  children,
  ...pickerProps
}: DateTimeTriggerProps): ReactElement {
  const { DateTimePicker } = getDependencies();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: Date): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      {children(openPicker)}
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
