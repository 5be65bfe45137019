export interface DateTimePickerProps {
  title: string;
  /** `birthDate` is a date picker that makes the year quick to reach. */
  mode: 'date' | 'birthDate' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
