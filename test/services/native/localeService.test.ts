import {getLocales} from 'react-native-localize';

import {localeService} from '../../../src/services/native/localeService';

jest.mock('react-native-localize', () => ({getLocales: jest.fn()}));

it('reads the device languages again on each call', () => {
  getLocales
    .mockReturnValueOnce([{languageCode: 'en'}])
    .mockReturnValueOnce([{languageCode: 'tr'}, {languageCode: 'de'}]);

  expect(localeService.getLanguageCodes()).toEqual(['en']);
  expect(localeService.getLanguageCodes()).toEqual(['tr', 'de']);
});
