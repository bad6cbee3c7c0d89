import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {getI18n} from '../../src/i18n/getI18n';
import {test as previewTest} from '../../test/e2e/support/preview';
import {NOW} from '../../test/support/builders';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANIMATION_DURATION_MS = 700;

/** The README shows these. Every other screenshot is for review and stays out of Git. */
const PUBLISHED_NAMES = [
  'wallet.en-light',
  'scanner.en-light',
  'form-scanned.en-light',
  'redeem.en-light',
  'wallet.de-dark',
  'history.de-dark',
  'reminders.de-dark',
  'map.de-dark',
];

/** Provides `t` in the variant's language, and `saveScreenshot(name)`. The clock starts at `NOW`. */
export const test = previewTest.extend({
  t: ({locale}, provide) => provide(getI18n(locale.slice(0, 2)).t),

  saveScreenshot: async ({page}, provide, {project}) => {
    await page.clock.setSystemTime(NOW);
    await provide(async screenName => {
      const name = `${screenName}.${project.name}`;
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const image = sharp(await page.screenshot());
      const reviewDirectory = path.join(ROOT_DIRECTORY, 'build/screenshots');
      await mkdir(reviewDirectory, {recursive: true});
      await image.toFile(path.join(reviewDirectory, `${name}.png`));
      if (PUBLISHED_NAMES.includes(name)) {
        await image
          .png({palette: true})
          .toFile(path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`));
      }
    });
  },
});
