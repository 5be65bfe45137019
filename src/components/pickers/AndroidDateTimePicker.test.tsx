import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-05T09:00:00Z');
const PICKED_TIME = new Date('2027-01-05T07:12:00Z');

function renderDateTimePicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <AndroidDateTimePicker
      title="Time"
      mode="datetime"
      value={new Date('2027-01-09T09:00:00Z')}
      {...callbacks}
    />,
  );
  return callbacks;
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

async function confirmDialog(value: Date) {
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } };
  await act(async () => getOpenDialog()?.onValueChange?.(event, value));
}

it('opens the time dialog on the picked date', async () => {
  renderDateTimePicker();

  await confirmDialog(PICKED_DATE);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });
});

it('confirms once, with the value of the time dialog', async () => {
  const { onConfirm } = renderDateTimePicker();

  await confirmDialog(PICKED_DATE);
  await confirmDialog(PICKED_TIME);

  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

it('cancels when the time dialog is dismissed', async () => {
  const { onCancel } = renderDateTimePicker();
  await confirmDialog(PICKED_DATE);

  await act(async () => getOpenDialog()?.onDismiss?.());

  expect(onCancel).toHaveBeenCalledTimes(1);
});
