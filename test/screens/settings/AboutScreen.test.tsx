import {screen} from '@testing-library/react-native';

import {version} from '../../../package.json';
import {pressButton} from '../../support/interactions';
import {renderSettings} from './settingsFlows';

async function openAbout() {
  const services = await renderSettings();
  await pressButton(/^About Bonparat/);
  return services;
}

it("shows package.json's version", async () => {
  await openAbout();

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it('names the third parties that receive data', async () => {
  await openAbout();

  expect(screen.getByText(/ML Kit.*installation ID/)).toBeOnTheScreen();
  expect(
    screen.getByText(/Google Maps.*Apple Maps.*IP address/),
  ).toBeOnTheScreen();
});

it("opens OpenStreetMap's licence", async () => {
  const {links} = await openAbout();

  await pressButton('OpenStreetMap license');

  expect(links.openUrl).toHaveBeenCalledWith(
    'https://www.openstreetmap.org/copyright',
  );
});

it('says so if a link cannot be opened', async () => {
  const {links} = await openAbout();
  links.openUrl.mockRejectedValue(new Error('no handler'));

  await pressButton('ML Kit privacy');

  expect(screen.getByText(/link couldn’t be opened/)).toBeOnTheScreen();
});
