const en = {
  theme: 'Theme',
  themes: {system: 'System', light: 'Light', dark: 'Dark'},
  language: 'Language',
  languages: {system: 'System', de: 'Deutsch', en: 'English'},
};

const de: typeof en = {
  theme: 'Design',
  themes: {system: 'System', light: 'Hell', dark: 'Dunkel'},
  language: 'Sprache',
  languages: en.languages,
};

export const settings = {en, de};
