import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useRef, type ReactElement } from 'react';
import { PickerModal } from '@/components/pickers/PickerModal';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  birthDate: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const { type, pattern } = INPUTS[mode];

  function confirmInput(): void {
    if (inputRef.current?.reportValidity())
      onConfirm(parse(inputRef.current.value, pattern, value));
  }

  return (
    <PickerModal title={title} onConfirm={confirmInput} onCancel={onCancel}>
      <input
        ref={inputRef}
        required
        type={type}
        aria-label={title}
        data-testid="date-time-input"
        defaultValue={format(value, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        className="rounded-2xl bg-fill p-4 text-lg font-normal text-foreground"
      />
    </PickerModal>
  );
}
