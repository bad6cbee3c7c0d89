import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {Provider as ReduxProvider} from 'react-redux';

import {DialogProvider} from '../../components/dialogs/DialogProvider';
import {ToastHost} from '../../components/Toast';
import {AppearanceProvider} from '../../context/AppearanceProvider';
import {useServices} from '../../context/ServicesContext';
import {createReduxStore, type ReduxStore} from '../../state/createReduxStore';
import {
  createWalletLoader,
  type LoadFailure,
} from '../../state/persistence/createWalletLoader';
import type {Wallet} from '../../types/wallet';
import {LaunchScreen} from './LaunchScreen';
import {RecoveryScreen} from './RecoveryScreen';

type GateState =
  | {status: 'loading'}
  | LoadFailure
  | {status: 'ready'; reduxStore: ReduxStore};

interface WalletGateProps {
  children: ReactNode;
}

/** Renders `children` only around a wallet that has loaded, and the recovery screen otherwise. */
export function WalletGate({children}: WalletGateProps): ReactNode {
  const services = useServices();
  const [loadWallet] = useState(() => createWalletLoader(services));
  const [state, setState] = useState<GateState>({status: 'loading'});

  const openWallet = useCallback(
    async (wallet: Wallet) => {
      setState({status: 'loading'});
      const reduxStore = await createReduxStore(services, wallet);
      setState({status: 'ready', reduxStore});
    },
    [services],
  );

  const openStoredWallet = useCallback(async () => {
    setState({status: 'loading'});
    const result = await loadWallet();
    if (result.status === 'loaded') {
      await openWallet(result.wallet);
    } else {
      setState(result);
    }
  }, [loadWallet, openWallet]);

  useEffect(() => {
    openStoredWallet();
  }, [openStoredWallet]);

  if (state.status === 'ready') {
    return <ReduxProvider store={state.reduxStore}>{children}</ReduxProvider>;
  }
  return (
    <AppearanceProvider theme="system" language="system">
      {state.status === 'loading' ? (
        <LaunchScreen />
      ) : (
        <DialogProvider>
          <RecoveryScreen
            failure={state}
            onRetry={openStoredWallet}
            onOpenWallet={openWallet}
          />
          <ToastHost />
        </DialogProvider>
      )}
    </AppearanceProvider>
  );
}
