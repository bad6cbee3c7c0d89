import {getCountry, getLocales} from 'react-native-localize';

import type {LocaleService} from '../LocaleService';

export const localeService: LocaleService = {
  getLanguageCodes(): string[] {
    return getLocales().map(locale => locale.languageCode);
  },

  getRegionCode: getCountry,
};
