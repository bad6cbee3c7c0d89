import {createInstance, type i18n} from 'i18next';

import type {Language} from '../types/settings';
import {getTranslations, type Translations} from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translations};
  }
}

export function createI18n(language: Language): i18n {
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
