const en = {
  tabs: {
    wallet: 'Wallet',
    history: 'History',
    stores: 'Stores',
    settings: 'Settings',
  },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  save: 'Save',
  retry: 'Retry',
  undo: 'Undo',
  openSettings: 'Open settings',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  noStore: 'No store',
  receiptCount_one: '{{count}} receipt',
  receiptCount_other: '{{count}} receipts',
  openReceiptCount_one: '{{count}} open receipt',
  openReceiptCount_other: '{{count}} open receipts',
  discard: {
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  walletFull: {
    title: 'Your wallet is full',
    message:
      'Export your data in Settings, then delete some old receipts to make room.',
  },
  time: {
    hour: 'Hour',
    minute: 'Minute',
    increase: '{{unit}}: later',
    decrease: '{{unit}}: earlier',
    invalid: 'Enter a time between 00:00 and 23:59',
  },
};

const de: typeof en = {
  tabs: {
    wallet: 'Bons',
    history: 'Verlauf',
    stores: 'Märkte',
    settings: 'Einstellungen',
  },
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  edit: 'Bearbeiten',
  save: 'Speichern',
  retry: 'Erneut versuchen',
  undo: 'Rückgängig',
  openSettings: 'Einstellungen öffnen',
  previousMonth: 'Voriger Monat',
  nextMonth: 'Nächster Monat',
  noStore: 'Ohne Markt',
  receiptCount_one: '{{count}} Bon',
  receiptCount_other: '{{count}} Bons',
  openReceiptCount_one: '{{count}} offener Bon',
  openReceiptCount_other: '{{count}} offene Bons',
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  walletFull: {
    title: 'Kein Platz für weitere Bons',
    message:
      'Exportiere deine Daten in den Einstellungen und lösche dann ein paar alte Bons.',
  },
  time: {
    hour: 'Stunde',
    minute: 'Minute',
    increase: '{{unit}}: später',
    decrease: '{{unit}}: früher',
    invalid: 'Gib eine Uhrzeit zwischen 00:00 und 23:59 ein',
  },
};

export const common = {en, de};
