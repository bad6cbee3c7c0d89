import {defineConfig} from '@playwright/test';

import testConfig from '../playwright.config';

const PHONE = {width: 412, height: 860};
const SMALL_PHONE = {width: 320, height: 600};

const VARIANTS = [
  {name: 'en-light', locale: 'en-GB', colorScheme: 'light', viewport: PHONE},
  {name: 'de-dark', locale: 'de-DE', colorScheme: 'dark', viewport: PHONE},
  {
    name: 'de-light-small',
    locale: 'de-DE',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
  },
  {
    name: 'en-dark-small',
    locale: 'en-GB',
    colorScheme: 'dark',
    viewport: SMALL_PHONE,
  },
] as const;

export default defineConfig({
  ...testConfig,
  testDir: 'flows',
  projects: VARIANTS.map(({name, ...use}) => ({name, use})),
});
