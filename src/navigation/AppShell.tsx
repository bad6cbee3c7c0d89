import {useEffect, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {DialogProvider} from '../components/dialogs/DialogProvider';
import {ToastHost} from '../components/Toast';
import {AppearanceProvider} from '../context/AppearanceProvider';
import {useServices} from '../context/ServicesContext';
import {CrashScreen} from '../screens/recovery/CrashScreen';
import {WriteFailureBoundary} from '../screens/recovery/WriteFailureBoundary';
import {appActivated, appDeactivated} from '../state/appActions';
import {useAppDispatch, useAppSelector} from '../state/hooks';
import {RootNavigator} from './RootNavigator';

/** Everything that needs the loaded wallet: appearance, dialogs, toasts and the navigator. */
export function AppShell(): ReactNode {
  const {appState} = useServices();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.appSettings.theme);
  const language = useAppSelector(state => state.appSettings.language);

  useEffect(
    () =>
      appState.addChangeListener(isActive =>
        dispatch(isActive ? appActivated() : appDeactivated()),
      ),
    [appState, dispatch],
  );

  return (
    <AppearanceProvider theme={theme} language={language}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <DialogProvider>
          <WriteFailureBoundary>
            <RootNavigator />
          </WriteFailureBoundary>
        </DialogProvider>
      </ErrorBoundary>
      <ToastHost />
    </AppearanceProvider>
  );
}
