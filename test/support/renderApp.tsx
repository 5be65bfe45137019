import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { closeDialog } from '@/components/Dialog';

beforeEach(closeDialog);

/** Renders the whole app. Call `startTestApp` first. */
export async function renderApp() {
  await renderAsync(<App animation="disable-all" />);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Confirms `value` in the date or time picker that is open. */
export async function pickDateTime(value: Date) {
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value));
}
