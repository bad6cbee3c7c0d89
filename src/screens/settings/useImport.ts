import {useState} from 'react';

import {ImportError} from '../../domain/backup/ImportError';
import {
  importBackup,
  previewImport,
  type ImportPreview,
  type ImportReport,
} from '../../state/backup/importThunks';
import {useAppDispatch} from '../../state/hooks';
import {useCancellation} from './useCancellation';

type ImportState =
  | {step: 'idle' | 'reading' | 'importing'}
  | {step: 'preview'; preview: ImportPreview}
  | {step: 'done'; preview: ImportPreview; report: ImportReport}
  | {step: 'failed'; error: ImportError};

interface ImportFlow {
  state: ImportState;
  chooseFile(): Promise<void>;
  confirmImport(preview: ImportPreview): Promise<void>;
  cancelImport(): void;
}

function createFailedState(error: unknown): ImportState {
  return {
    step: 'failed',
    error: error instanceof ImportError ? error : new ImportError('readFailed'),
  };
}

export function useImport(): ImportFlow {
  const dispatch = useAppDispatch();
  const {createSignal, cancelTask} = useCancellation();
  const [state, setState] = useState<ImportState>({step: 'idle'});

  return {
    state,
    async chooseFile() {
      const signal = createSignal();
      setState({step: 'reading'});
      const nextState = await dispatch(previewImport()).then(
        (preview): ImportState =>
          preview ? {step: 'preview', preview} : {step: 'idle'},
        createFailedState,
      );
      if (!signal.aborted) {
        setState(nextState);
      }
    },
    async confirmImport(preview) {
      setState({step: 'importing'});
      try {
        const report = await dispatch(importBackup(preview, createSignal()));
        // A cancellation that came after the records were merged still ends in the report.
        if (report) {
          setState({step: 'done', preview, report});
        }
      } catch (error) {
        setState(createFailedState(error));
      }
    },
    cancelImport() {
      cancelTask();
      setState({step: 'idle'});
    },
  };
}
