import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {advanceTime} from './renderApp';

export async function pressControl(role, name) {
  await userEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the text of the input with the accessible name `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setAppActive(services, isActive) {
  await act(async () => services.appState.setIsActive(isActive));
  await advanceTime();
}

export function getBalance() {
  return screen.getByTestId('open-balance');
}
