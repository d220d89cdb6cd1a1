import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';

/** Returns a device with a passcode. Each prompt is cancelled until `unlockApp` is called. */
export function createLockableDevice() {
  const device = createFakeDevice();
  device.lock.setAvailable(true);
  device.lock.setResult('cancelled');
  return device;
}

export function runInBackground({ device, clock }, durationMs) {
  act(() => device.lifecycle.setState('background'));
  clock.advanceBy(durationMs);
  act(() => device.lifecycle.setState('active'));
}

export async function unlockApp(device) {
  const unlockButton = await screen.findByRole('button', { name: 'Unlock', disabled: false });
  device.lock.setResult('success');
  fireEvent.press(unlockButton);
}
