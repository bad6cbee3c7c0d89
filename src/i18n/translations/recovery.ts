const en = {
  loading: 'Loading your receipts',
  title: 'Your receipts couldn’t be loaded',
  message: 'Bonparat hasn’t changed or deleted anything.',
  storageFaults: {
    missing: 'The app’s storage on this phone is unexpectedly empty.',
    unreadable:
      'The phone’s storage couldn’t be read. Restarting the phone may help.',
    corrupt: 'The saved data is damaged.',
    newerVersion:
      'They were saved by a newer version. Update the app to open them.',
  },
  snapshotFaults: {
    missing: 'There is no safety copy on this phone.',
    unreadable: 'The safety copy couldn’t be read just now. Please try again.',
    corrupt: 'The safety copy is damaged.',
    newerVersion:
      'The safety copy is from a newer version. Update the app to restore it.',
  },
  restore: {
    titles: {snapshot: 'Safety copy found', photos: 'Photos found'},
    buttons: {snapshot: 'Restore safety copy', photos: 'Restore photos'},
    savedAt: 'Saved on {{date}}. Any later changes aren’t in it.',
    unreferencedPhotos_one:
      '{{count}} photo has no receipt. You’ll find it under “Photos to recognize”.',
    unreferencedPhotos_other:
      '{{count}} photos have no receipt. You’ll find them under “Photos to recognize”.',
    question: 'Replace the saved data?',
    message:
      'The data that couldn’t be loaded may hold more recent receipts. It will be replaced for good.',
    confirm: 'Replace and restore',
  },
  rawData: {
    title: 'Save raw data',
    saved: 'Raw data saved',
    failed: 'The file couldn’t be saved. Try another folder.',
  },
  reset: {
    title: 'Start over',
    question: 'Start with an empty wallet?',
    message:
      'Your saved receipts, stores and photos and the safety copy will be deleted for good. You can import an export afterwards.',
    confirm: 'Delete and start over',
  },
  writeFailed:
    'Your latest changes aren’t saved yet. Free up some storage and try again.',
  crash: {
    title: 'Something went wrong',
    message: 'Your saved receipts are safe.',
  },
};

const de: typeof en = {
  loading: 'Deine Bons werden geladen',
  title: 'Deine Bons konnten nicht geladen werden',
  message: 'Bonparat hat nichts geändert oder gelöscht.',
  storageFaults: {
    missing: 'Der Speicher der App auf diesem Handy ist unerwartet leer.',
    unreadable:
      'Der Speicher des Handys war nicht lesbar. Ein Neustart kann helfen.',
    corrupt: 'Die gespeicherten Daten sind beschädigt.',
    newerVersion:
      'Sie wurden mit einer neueren Version gespeichert. Aktualisiere die App, um sie zu öffnen.',
  },
  snapshotFaults: {
    missing: 'Auf diesem Handy gibt es keine Sicherung.',
    unreadable:
      'Die Sicherung war gerade nicht lesbar. Versuch es bitte noch einmal.',
    corrupt: 'Die Sicherung ist beschädigt.',
    newerVersion:
      'Die Sicherung stammt aus einer neueren Version. Aktualisiere die App, um sie zu laden.',
  },
  restore: {
    titles: {snapshot: 'Sicherung gefunden', photos: 'Fotos gefunden'},
    buttons: {snapshot: 'Sicherung laden', photos: 'Fotos übernehmen'},
    savedAt: 'Stand: {{date}}. Spätere Änderungen sind nicht enthalten.',
    unreferencedPhotos_one:
      'Zu {{count}} Foto gibt es keinen Bon. Du findest es unter „Fotos zum Auslesen“.',
    unreferencedPhotos_other:
      'Zu {{count}} Fotos gibt es keinen Bon. Du findest sie unter „Fotos zum Auslesen“.',
    question: 'Gespeicherte Daten ersetzen?',
    message:
      'Die Daten, die sich nicht laden ließen, können neuere Bons enthalten. Sie werden endgültig ersetzt.',
    confirm: 'Daten ersetzen',
  },
  rawData: {
    title: 'Rohdaten speichern',
    saved: 'Rohdaten gespeichert',
    failed: 'Die Datei wurde nicht gespeichert. Wähle einen anderen Ordner.',
  },
  reset: {
    title: 'Neu anfangen',
    question: 'Ohne Daten neu anfangen?',
    message:
      'Deine gespeicherten Bons, Märkte und Fotos sowie die Sicherung werden endgültig gelöscht. Danach kannst du einen Export importieren.',
    confirm: 'Löschen und neu anfangen',
  },
  writeFailed:
    'Deine letzten Änderungen sind noch nicht gespeichert. Gib Speicherplatz frei und versuch es noch einmal.',
  crash: {
    title: 'Da ist etwas schiefgelaufen',
    message: 'Deine gespeicherten Bons sind sicher.',
  },
};

export const recovery = {en, de};
