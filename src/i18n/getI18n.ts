import {createInstance, type i18n} from 'i18next';

import type {Language} from '../types/settings';
import {getTranslations, type Translations} from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translations};
  }
}

function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {[language]: {translation: getTranslations(language)}},
    initAsync: false,
    // React Native renders text, not HTML, so "&" must not be escaped.
    interpolation: {escapeValue: false},
  });
  return instance;
}

const INSTANCES: Record<Language, i18n> = {
  de: createI18n('de'),
  en: createI18n('en'),
};

/** Each language has its own instance, so that code without a UI can translate without changing any state. */
export function getI18n(language: Language): i18n {
  return INSTANCES[language];
}
