import {useEffect, useState, useSyncExternalStore} from 'react';

import {useServices} from './ServicesContext';

export function useIsAppActive(): boolean {
  const {appState} = useServices();
  return useSyncExternalStore(appState.addChangeListener, appState.isActive);
}

/** Calls `readValue` on mount, and again each time the app returns to the foreground. */
export function useForegroundValue<Value>(readValue: () => Value): Value {
  const {appState} = useServices();
  const [value, setValue] = useState(readValue);

  useEffect(
    () =>
      appState.addChangeListener(isActive => {
        if (isActive) {
          setValue(readValue());
        }
      }),
    [appState, readValue],
  );

  return value;
}

function getCurrentDate(): Date {
  return new Date();
}

/** The time at mount or at the last return to the foreground. */
export function useNow(): Date {
  return useForegroundValue(getCurrentDate);
}
