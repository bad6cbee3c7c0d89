import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../fakes/fakeServices';
import {MONDAY_AND_FRIDAY} from '../../state/reminders/support';
import {pressButton} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {getToggle} from './support';

it.each([
  ['Mon, Fri · 17:30', {}],
  ['Every day · 17:30', {weekdays: [1, 2, 3, 4, 5, 6, 7]}],
  ['Off', {enabled: false}],
])('shows the summary "%s"', async (summary, overrides) => {
  await renderApp({reminderSettings: {...MONDAY_AND_FRIDAY, ...overrides}});

  await pressButton('Settings');

  expect(
    screen.getByRole('button', {name: `Reminders, ${summary}`}),
  ).toBeOnTheScreen();
});

it('shows that reminders cannot be delivered', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'denied';
  await renderApp({reminderSettings: MONDAY_AND_FRIDAY}, services);

  await pressButton('Settings');

  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
});

it('opens the Reminders screen', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('Reminders, Off');

  expect(getToggle()).toBeOnTheScreen();
});
