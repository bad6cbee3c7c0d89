const en = {
  theme: 'Theme',
  themes: {system: 'System', light: 'Light', dark: 'Dark'},
  language: 'Language',
  languages: {system: 'System', de: 'Deutsch', en: 'English'},
  country: 'Country',
  countries: {DE: 'Germany', AT: 'Austria'},
  deleteAll: {
    title: 'Delete all data',
    question: 'Delete all data?',
    message:
      '{{receipts}}, {{stores}} and {{photos}} will be deleted for good, along with your settings and reminders.',
    openBalance: 'You haven’t redeemed {{amount}} yet.',
    confirm: 'Delete everything',
    exportFirst: 'Export first',
    done: 'All data deleted',
    failed: 'Some data couldn’t be deleted. Please try again.',
  },
};

const de: typeof en = {
  theme: 'Design',
  themes: {system: 'System', light: 'Hell', dark: 'Dunkel'},
  language: 'Sprache',
  languages: en.languages,
  country: 'Land',
  countries: {DE: 'Deutschland', AT: 'Österreich'},
  deleteAll: {
    title: 'Alle Daten löschen',
    question: 'Alle Daten löschen?',
    message:
      '{{receipts}}, {{stores}} und {{photos}} werden endgültig gelöscht, ebenso deine Einstellungen und Erinnerungen.',
    openBalance: 'Du hast {{amount}} noch nicht eingelöst.',
    confirm: 'Alles löschen',
    exportFirst: 'Zuerst exportieren',
    done: 'Alle Daten gelöscht',
    failed:
      'Einige Daten konnten nicht gelöscht werden. Versuch es bitte noch einmal.',
  },
};

export const settings = {en, de};
