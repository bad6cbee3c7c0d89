import {test as base, expect, type Locator, type Page} from '@playwright/test';

import {DISK_CACHE_NAME} from '../../../dev/standIns/previewDisk';
import {STORAGE_DIRECTORY} from '../../../dev/standIns/storage';
import {STORAGE_KEY} from '../../../src/state/persistence/storedWallet';
import {serializeWallet} from '../../support/builders';

export const WALLET_PATH = STORAGE_DIRECTORY + STORAGE_KEY;

// react-native-web's notices about props that the libraries pass, and responses that tests provoke.
const FOREIGN_WARNING_PATTERN =
  /is deprecated|are deprecated|useNativeDriver|Failed to load resource/;

/** Fails a test during which the app throws or logs a warning of its own. */
export const test = base.extend({
  page: async ({page}, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !FOREIGN_WARNING_PATTERN.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Writes `entries`, by path, to the preview's disk without starting the app. */
export async function writeDisk(page: Page, entries: Record<string, string>) {
  await page.route(
    '/blank',
    route => route.fulfill({contentType: 'text/html', body: ''}),
    {times: 1},
  );
  await page.goto('/blank');
  await page.evaluate(
    async ([cacheName, contentByPath]) => {
      const cache = await caches.open(cacheName);
      for (const [path, content] of Object.entries(contentByPath)) {
        await cache.put(path, new Response(content));
      }
    },
    [DISK_CACHE_NAME, entries] as const,
  );
}

export async function openWithWallet(
  page: Page,
  wallet: Parameters<typeof serializeWallet>[0],
  url = '/',
) {
  await writeDisk(page, {[WALLET_PATH]: serializeWallet(wallet)});
  await page.goto(url);
}

/** Waits until the stored wallet contains `text`, so that a reload cannot interrupt the write. */
export async function waitUntilStored(page: Page, text: string) {
  await expect
    .poll(() =>
      page.evaluate(
        async path => (await caches.match(path))?.text(),
        WALLET_PATH,
      ),
    )
    .toContain(text);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Uses touch events, because a mouse drag would also fire `onPress`. */
export async function swipeHorizontally(locator: Locator, distance: number) {
  const box = (await locator.boundingBox())!;
  const session = await locator.page().context().newCDPSession(locator.page());
  const startX = box.x + (box.width - distance) / 2;
  const y = box.y + box.height / 2;
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{x: startX + (distance * step) / stepCount, y}],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
