import {createFakeServices} from '../../fakes/fakeServices';
import {buildReceipt} from '../../support/builders';
import {pressButton, setAppActive} from '../../support/interactions';
import {advanceTime, getStoredWallet, renderApp} from '../../support/renderApp';

async function renderRedeemView(initialBrightness) {
  const services = await renderApp({
    receipts: [buildReceipt(), buildReceipt()],
  });
  services.display.brightness = initialBrightness;
  await pressButton(/^Redeem €/);
  return services;
}

async function launchAfterCrash(currentBrightness) {
  const services = createFakeServices();
  services.display.brightness = currentBrightness;
  return renderApp({appSettings: {lastBrightness: 0.3}}, services);
}

it('restores on leaving the app, and reads the level again on return', async () => {
  const services = await renderRedeemView(0.3);

  await setAppActive(services, false);
  services.display.brightness = 0.6;
  await setAppActive(services, true);
  await pressButton('Close');

  expect(services.display.writtenLevels).toEqual([1, 0.3, 1, 0.6]);
});

it('restores a level of 0', async () => {
  const {display} = await renderRedeemView(0);

  await pressButton('Close');

  expect(display.brightness).toBe(0);
});

it('returns to the original level when reopened before the restore has finished', async () => {
  const {display} = await renderRedeemView(0.3);
  display.restoreBrightness = async level => {
    await new Promise(resolve => setTimeout(resolve, 2000));
    await display.setBrightness(level);
  };

  await pressButton('Close');
  await pressButton(/^Redeem €/);
  await pressButton('Close');
  await advanceTime(5000);

  expect(display.writtenLevels).toEqual([1, 0.3, 1, 0.3]);
});

it('stays at maximum from one receipt to the next', async () => {
  const {display} = await renderRedeemView(0.3);

  await pressButton('Mark as redeemed');

  expect(display.writtenLevels).toEqual([1]);
});

it('keeps the screen awake', async () => {
  const {display} = await renderRedeemView(0.3);

  expect(display.isKeptAwake).toBe(true);
});

it('lets the screen sleep after closing', async () => {
  const {display} = await renderRedeemView(0.3);

  await pressButton('Close');

  expect(display.isKeptAwake).toBe(false);
});

it('stores the level to restore while the view is open', async () => {
  const services = await renderRedeemView(0.3);

  expect(getStoredWallet(services).appSettings.lastBrightness).toBe(0.3);
});

describe('at the launch after a crash', () => {
  it('restores the level if the screen is still at maximum', async () => {
    const {display} = await launchAfterCrash(1);

    expect(display.brightness).toBe(0.3);
  });

  it('keeps a level that the user has set since', async () => {
    const {display} = await launchAfterCrash(0.7);

    expect(display.brightness).toBe(0.7);
  });

  it('clears lastBrightness', async () => {
    const services = await launchAfterCrash(0.7);

    expect(getStoredWallet(services).appSettings.lastBrightness).toBeNull();
  });
});
