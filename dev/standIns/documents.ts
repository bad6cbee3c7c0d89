import type {DocumentService} from '../../src/services/DocumentService';
import {pickFile} from './pickFile';

/** Saves a document as a download, and picks one with the browser's file dialog. */
export const documentStandIn: DocumentService = {
  async saveJsonDocument(fileName, text) {
    const url = URL.createObjectURL(
      new File([text], fileName, {type: 'application/json'}),
    );
    Object.assign(document.createElement('a'), {
      href: url,
      download: fileName,
    }).click();
    URL.revokeObjectURL(url);
    return true;
  },

  async pickDocument() {
    const file = await pickFile('*/*');
    return file && {byteCount: file.size, readText: () => file.text()};
  },
};
