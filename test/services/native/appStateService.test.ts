import {AppState} from 'react-native';

import {appStateService} from '../../../src/services/native/appStateService';

describe.each([
  ['active', true],
  ['unknown', true],
  ['inactive', false],
  ['background', false],
])('in the state %s', (status, expected) => {
  it(`returns ${expected} from isActive`, () => {
    AppState.currentState = status;

    expect(appStateService.isActive()).toBe(expected);
  });

  it(`passes ${expected} to a listener`, () => {
    const listener = jest.fn();
    appStateService.addChangeListener(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(status);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

it('unsubscribes a listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});
  const unsubscribe = appStateService.addChangeListener(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
