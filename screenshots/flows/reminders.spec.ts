import {getButton, openWithWallet} from '../../test/e2e/support/preview';
import {buildReceipt, buildStore} from '../../test/support/builders';
import {test} from './support';

const store = buildStore({address: 'Musterstraße 12'});
const RECORDS = {
  stores: [store],
  receipts: [buildReceipt({storeId: store.id, amountCents: 1458})],
};
const WALLET_WITH_REMINDERS = {
  ...RECORDS,
  reminderSettings: {enabled: true, weekdays: [1, 5], time: '17:30'},
};

test('reminders that are on', async ({page, t, saveScreenshot}) => {
  await openWithWallet(page, WALLET_WITH_REMINDERS);
  await getButton(page, t('reminders.title')).click();
  await saveScreenshot('reminders');
  await getButton(page, `${t('reminders.time')}: 17:30`).click();
  await saveScreenshot('reminders-time');
  await page.getByRole('textbox', {name: t('common.time.hour')}).fill('25');
  await saveScreenshot('reminders-time-invalid');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('reminders.sendTest')).click();
  await saveScreenshot('reminders-test-sent');
});

test('offer and denial', async ({page, t, saveScreenshot}) => {
  await openWithWallet(page, RECORDS, '/?notifications=denied');
  await page.getByText(t('reminders.offer.title')).waitFor();
  await saveScreenshot('reminders-offer');
  await getButton(page, t('reminders.offer.accept')).click();
  await saveScreenshot('reminders-off');
  await page.getByRole('switch', {name: t('reminders.remindMe')}).click();
  await saveScreenshot('reminders-denied');
});

for (const [mode, screenName] of [
  ['notRequested', 'reminders-not-requested'],
  ['channelBlocked', 'reminders-blocked'],
  ['failing', 'reminders-failed'],
]) {
  test(`problem: ${mode}`, async ({page, t, saveScreenshot}) => {
    await openWithWallet(
      page,
      WALLET_WITH_REMINDERS,
      `/?notifications=${mode}`,
    );
    await getButton(page, t('reminders.title')).click();
    await saveScreenshot(screenName);
  });
}
