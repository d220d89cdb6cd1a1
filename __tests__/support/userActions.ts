import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for an enabled control with `role` and the accessible `name`, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectTab(name) {
  return pressControl('tab', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

/** Waits for the text input labelled `label`. */
export async function findField(label) {
  return waitFor(() => {
    const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
    if (!input) throw new Error(`No TextInput has the label ${label}`);
    return input;
  });
}

export async function fillField(label, text) {
  fireEvent.changeText(await findField(label), text);
}

/** Sets a `DateTimeField`. `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}, `));
  await fillField(label, value);
  await pressButton('Done');
}
