import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {DOUBLE_TAP_INTERVAL_MS} from '../../src/components/DoubleTapGuard';
import {advanceTime} from './renderApp';

function isGuarded(element) {
  return (
    element !== null &&
    (element.props.pointerEvents === 'none' || isGuarded(element.parent))
  );
}

/** Presses at once, as the second touch of a double tap does. */
export async function pressImmediately(name) {
  await userEvent.press(screen.getByRole('button', {name}));
}

export async function pressControl(role, name) {
  if (isGuarded(screen.getByRole(role, {name}))) {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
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
