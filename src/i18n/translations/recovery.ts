const en = {
  loading: 'Loading your receipts',
  title: 'Your receipts couldn’t be loaded',
  message: 'Nothing has been changed or deleted.',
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
  message: 'Es wurde nichts geändert oder gelöscht.',
  writeFailed:
    'Deine letzten Änderungen sind noch nicht gespeichert. Gib Speicherplatz frei und versuch es noch einmal.',
  crash: {
    title: 'Da ist etwas schiefgelaufen',
    message: 'Deine gespeicherten Bons sind sicher.',
  },
};

export const recovery = {en, de};
