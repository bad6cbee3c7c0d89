import {exportWallet} from '../../../src/state/backup/exportThunks';
import {
  importBackup,
  previewImport,
} from '../../../src/state/backup/importThunks';
import {flushPromises} from '../persistence/launchState';

export async function exportText({dispatch, services}) {
  const report = await dispatch(exportWallet(new AbortController().signal));
  return {report, ...services.documents.savedDocuments.at(-1)};
}

export function previewText({dispatch, services}, text) {
  services.documents.setPickedText(text);
  return dispatch(previewImport());
}

export async function importText(
  state,
  text,
  signal = new AbortController().signal,
) {
  const preview = await previewText(state, text);
  const report = await state.dispatch(importBackup(preview, signal));
  await flushPromises();
  return report;
}
