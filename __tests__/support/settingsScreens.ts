import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await findSwitch('Patient messages');
  return app;
}

export function findSwitch(name, state = {}) {
  return screen.findByRole('switch', { name, ...state });
}
