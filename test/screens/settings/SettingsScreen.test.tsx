import {screen, userEvent, within} from '@testing-library/react-native';
import {StatusBar} from 'react-native';

import {COLORS} from '../../../src/theme/colors';
import {createFakeServices} from '../../fakes/fakeServices';
import {injectFailure} from '../../state/persistence/launchState';
import {buildReceipt, buildStore, NOW} from '../../support/builders';
import {
  pressButton,
  pressControl,
  setAppActive,
} from '../../support/interactions';
import {getStoredWallet, restartApp} from '../../support/renderApp';
import {renderSettings} from './settingsFlows';

it('applies the dark theme to text and the status bar at once', async () => {
  await renderSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByText('Deposit guide')).toHaveStyle({
    color: COLORS.dark.text,
  });
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});

it("follows the device's language once the language is System", async () => {
  const services = await renderSettings({appSettings: {language: 'en'}});
  await userEvent.press(
    within(screen.getByLabelText('Language')).getByRole('radio', {
      name: 'System',
    }),
  );

  services.locale.getLanguageCodes.mockReturnValue(['de']);
  await setAppActive(services, true);

  expect(screen.getByText('Sprache')).toBeOnTheScreen();
});

it.each([
  ['AT', 'Austria'],
  ['CH', 'Germany'],
])('starts in the region %s with %s', async (regionCode, name) => {
  const services = createFakeServices();
  services.locale.getRegionCode.mockReturnValue(regionCode);

  await renderSettings(undefined, services);

  expect(screen.getByRole('radio', {name})).toBeChecked();
});

it('keeps the chosen country after a restart', async () => {
  const services = await renderSettings();
  await pressControl('radio', 'Austria');

  await restartApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('radio', {name: 'Austria'})).toBeChecked();
});

describe('Delete all data', () => {
  const wallet = {
    receipts: [
      buildReceipt({photoRef: 'a.jpg'}),
      buildReceipt({redeemedAt: NOW}),
    ],
    stores: [buildStore()],
  };

  async function openDeleteDialog() {
    const services = await renderSettings(wallet);
    await pressButton('Delete all data');
    return services;
  }

  it('asks with the counts and the open balance', async () => {
    await openDeleteDialog();

    expect(
      screen.getByText(
        /^2 receipts, 1 store and 1 photo will be deleted.*€3\.25/,
      ),
    ).toBeOnTheScreen();
  });

  it('deletes nothing on Cancel', async () => {
    const services = await openDeleteDialog();

    await pressButton('Cancel');

    expect(getStoredWallet(services)).toMatchObject(wallet);
  });

  it('offers to export first', async () => {
    await openDeleteDialog();

    await pressButton('Export first');

    expect(screen.getByRole('button', {name: 'Save file'})).toBeOnTheScreen();
  });

  it('leaves an empty wallet after a restart', async () => {
    const services = await openDeleteDialog();

    await pressButton('Delete everything');
    await restartApp(services);

    expect(screen.getByText('No receipts yet')).toBeOnTheScreen();
  });

  it("confirms in the device's language, since the setting is gone", async () => {
    await renderSettings(wallet);
    await pressControl('radio', 'Deutsch');

    await pressButton('Alle Daten löschen');
    await pressButton('Alles löschen');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });

  it('says so if something could not be deleted', async () => {
    const services = await openDeleteDialog();
    injectFailure(services.snapshot, 'deleteSnapshot');

    await pressButton('Delete everything');

    expect(screen.getByText(/Some data couldn’t be deleted/)).toBeOnTheScreen();
  });
});
