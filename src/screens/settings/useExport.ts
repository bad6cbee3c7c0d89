import {useState} from 'react';

import {exportWallet, type ExportReport} from '../../state/backup/exportThunks';
import {useAppDispatch} from '../../state/hooks';
import {useCancellation} from './useCancellation';

export type ExportState =
  | {step: 'idle' | 'preparing' | 'failed'}
  | {step: 'saved'; report: ExportReport};

interface ExportFlow {
  state: ExportState;
  startExport(): Promise<void>;
  cancelExport(): void;
}

export function useExport(): ExportFlow {
  const dispatch = useAppDispatch();
  const {createSignal, cancelTask} = useCancellation();
  const [state, setState] = useState<ExportState>({step: 'idle'});

  return {
    state,
    async startExport() {
      setState({step: 'preparing'});
      const signal = createSignal();
      const nextState = await dispatch(exportWallet(signal)).then<
        ExportState,
        ExportState
      >(
        report => (report ? {step: 'saved', report} : {step: 'idle'}),
        () => ({step: 'failed'}),
      );
      if (!signal.aborted) {
        setState(nextState);
      }
    },
    cancelExport() {
      cancelTask();
      setState({step: 'idle'});
    },
  };
}
