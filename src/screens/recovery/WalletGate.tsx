import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {Provider as ReduxProvider} from 'react-redux';

import {AppearanceProvider} from '../../context/AppearanceProvider';
import {useServices} from '../../context/ServicesContext';
import {createReduxStore, type ReduxStore} from '../../state/createReduxStore';
import {createWalletLoader} from '../../state/persistence/createWalletLoader';
import {LaunchScreen} from './LaunchScreen';
import {RecoveryScreen} from './RecoveryScreen';

type GateState =
  | {status: 'loading' | 'failed'}
  | {status: 'ready'; reduxStore: ReduxStore};

interface WalletGateProps {
  children: ReactNode;
}

/** Renders `children` only around a wallet that has loaded, and the recovery screen otherwise. */
export function WalletGate({children}: WalletGateProps): ReactNode {
  const services = useServices();
  const [loadWallet] = useState(() => createWalletLoader(services));
  const [state, setState] = useState<GateState>({status: 'loading'});

  const openWallet = useCallback(async () => {
    setState({status: 'loading'});
    const result = await loadWallet();
    setState(
      result.status === 'loaded'
        ? {
            status: 'ready',
            reduxStore: await createReduxStore(services, result.wallet),
          }
        : result,
    );
  }, [loadWallet, services]);

  useEffect(() => {
    openWallet();
  }, [openWallet]);

  if (state.status === 'ready') {
    return <ReduxProvider store={state.reduxStore}>{children}</ReduxProvider>;
  }
  return (
    <AppearanceProvider theme="system" language="system">
      {state.status === 'loading' ? (
        <LaunchScreen />
      ) : (
        <RecoveryScreen onRetry={openWallet} />
      )}
    </AppearanceProvider>
  );
}
