import {AppState, type AppStateStatus} from 'react-native';

import type {AppStateService} from '../AppStateService';

// iOS can report `unknown` during a launch into the foreground.
function isActiveStatus(status: AppStateStatus): boolean {
  return status !== 'background' && status !== 'inactive';
}

export const appStateService: AppStateService = {
  isActive(): boolean {
    return isActiveStatus(AppState.currentState);
  },

  addChangeListener(listener: (isActive: boolean) => void): () => void {
    const subscription = AppState.addEventListener('change', status =>
      listener(isActiveStatus(status)),
    );
    return () => subscription.remove();
  },
};
