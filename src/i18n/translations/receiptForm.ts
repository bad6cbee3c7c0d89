const en = {
  newTitle: 'New receipt',
  editTitle: 'Edit receipt',
  amount: 'Amount',
  amountFromCode:
    'Suggested from the code. Please compare it with your receipt.',
  useAmountFromCode: 'Suggested from the code: {{amount}}',
  store: 'Store',
  newStore: 'New store',
  moreStores: '{{count}} more',
  chooseBranch:
    'Several of your stores match the receipt. Which branch was it?',
  issuedAt: 'Date and time',
  itemCount: 'Bottles and cans',
  useItemCount: '{{count}} × {{deposit}}?',
  code: 'Code',
  codePlaceholder: 'Digits under the barcode',
  codeHint: 'Optional, but needed to show the code at the till.',
  codeFormat: 'Code format',
  codeTooWide:
    'In this format the code is too long for your screen. Add a photo of the receipt.',
  editCode: 'Edit code',
  optional: 'Optional',
  status: 'Status',
  saveAndScanNext: 'Save and scan next',
  photo: {
    add: 'Add photo',
    options: 'Photo options',
    read: 'Fill empty fields from photo',
    replace: 'Replace photo',
    remove: 'Remove photo',
  },
  recognition: {
    later: 'Recognize later',
    savedForLater: 'Photo saved for later',
    recognized: {
      title: 'Filled in from your photo',
      message: 'Take a quick look, then save.',
    },
    uncertain: {
      title: 'Please check the details',
      message:
        'Something may be wrong or missing. Compare the details with your receipt.',
    },
    failed: {
      title: "Couldn't read receipt",
      message: 'Your photo is attached. You can enter the details yourself.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Your photo is attached. Reading it needs a connection.',
    },
    cancelled: {
      title: 'Reading cancelled',
      message: 'Your photo is attached. You can enter the details yourself.',
    },
  },
};

const de: typeof en = {
  newTitle: 'Neuer Bon',
  editTitle: 'Bon bearbeiten',
  amount: 'Betrag',
  amountFromCode:
    'Vorschlag aus dem Code. Bitte vergleiche ihn mit deinem Bon.',
  useAmountFromCode: 'Vorschlag aus dem Code: {{amount}}',
  store: 'Markt',
  newStore: 'Neuer Markt',
  moreStores: '{{count}} weitere',
  chooseBranch: 'Mehrere deiner Märkte passen zum Bon. Welche Filiale war es?',
  issuedAt: 'Datum und Uhrzeit',
  itemCount: 'Flaschen und Dosen',
  useItemCount: '{{count}} × {{deposit}}?',
  code: 'Code',
  codePlaceholder: 'Ziffern unter dem Barcode',
  codeHint: 'Optional, aber nötig, um den Code an der Kasse zu zeigen.',
  codeFormat: 'Code-Format',
  codeTooWide:
    'In diesem Format ist der Code zu lang für deinen Bildschirm. Ergänze ein Foto des Bons.',
  editCode: 'Code bearbeiten',
  optional: 'Optional',
  status: 'Status',
  saveAndScanNext: 'Speichern und weiterscannen',
  photo: {
    add: 'Foto hinzufügen',
    options: 'Foto-Optionen',
    read: 'Leere Felder aus dem Foto füllen',
    replace: 'Foto ersetzen',
    remove: 'Foto entfernen',
  },
  recognition: {
    later: 'Später auslesen',
    savedForLater: 'Foto für später gespeichert',
    recognized: {
      title: 'Aus deinem Foto übernommen',
      message: 'Schau kurz drüber und speichere dann.',
    },
    uncertain: {
      title: 'Bitte prüfe die Angaben',
      message:
        'Es kann etwas fehlen oder falsch sein. Vergleiche die Angaben mit deinem Bon.',
    },
    failed: {
      title: 'Bon konnte nicht gelesen werden',
      message:
        'Dein Foto ist angehängt. Du kannst die Angaben selbst eintragen.',
    },
    offline: {
      title: 'Du bist offline',
      message:
        'Dein Foto ist angehängt. Zum Auslesen brauchst du eine Verbindung.',
    },
    cancelled: {
      title: 'Auslesen abgebrochen',
      message:
        'Dein Foto ist angehängt. Du kannst die Angaben selbst eintragen.',
    },
  },
};

export const receiptForm = {en, de};
