const en = {
  openBalance: 'Open balance',
  scan: 'Scan',
  photo: 'Photo',
  addReceipt: 'Add receipt',
  scanCode: 'Scan code',
  photographReceipt: 'Photograph receipt',
  enterManually: 'Enter manually',
  redeemAmount: 'Redeem {{amount}}',
  empty: {
    title: 'No receipts yet',
    message:
      'Scan your deposit receipt right at the machine and never forget it again.',
  },
  allRedeemed: {
    title: 'All redeemed',
    message:
      'Nothing is left open. Scan your next receipt right at the machine.',
  },
  pendingPhotos: {
    title: 'Photos to recognize',
    hint: 'Not in your balance yet',
    recognize: 'Recognize photo from {{date}}',
    delete: 'Delete photo from {{date}}',
    deleteTitle: 'Delete this photo?',
    deleteMessage:
      'It has not been saved as a receipt and will be deleted for good.',
  },
};

const de: typeof en = {
  openBalance: 'Offenes Pfand',
  scan: 'Scannen',
  photo: 'Foto',
  addReceipt: 'Bon hinzufügen',
  scanCode: 'Code scannen',
  photographReceipt: 'Bon fotografieren',
  enterManually: 'Selbst eingeben',
  redeemAmount: '{{amount}} einlösen',
  empty: {
    title: 'Noch keine Bons',
    message:
      'Scanne deinen Pfandbon gleich am Automaten und vergiss ihn nie wieder.',
  },
  allRedeemed: {
    title: 'Alles eingelöst',
    message:
      'Es ist nichts mehr offen. Scanne deinen nächsten Bon gleich am Automaten.',
  },
  pendingPhotos: {
    title: 'Fotos zum Auslesen',
    hint: 'Noch nicht mitgezählt',
    recognize: 'Foto vom {{date}} auslesen',
    delete: 'Foto vom {{date}} löschen',
    deleteTitle: 'Dieses Foto löschen?',
    deleteMessage:
      'Es ist noch nicht als Bon gespeichert und wird endgültig gelöscht.',
  },
};

export const wallet = {en, de};
