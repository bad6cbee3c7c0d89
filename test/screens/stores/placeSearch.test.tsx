import {screen} from '@testing-library/react-native';

import {BackendError} from '../../../src/services/BackendError';
import {buildPlace} from '../../fakes/fakeGeoServices';
import {createFakeServices} from '../../fakes/fakeServices';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {advanceTime} from '../../support/renderApp';
import {
  DEBOUNCE_MS,
  deferNextCall,
  renderNewStoreForm,
  saveStoreForm,
  SEARCH_LABEL,
  searchPlaces,
  waitForRequests,
} from './storeFlows';

let services;

beforeEach(() => {
  services = createFakeServices();
});

function renderForm() {
  return renderNewStoreForm(undefined, services);
}

function getSearchCalls() {
  return services.places.searchPlaces.mock.calls.map(
    ([query, position, signal]) => ({query, position, signal}),
  );
}

async function selectPlace(place) {
  services.places.searchPlaces.mockResolvedValue([place]);
  await searchPlaces('markt');
  await pressButton(`${place.name}, ${place.address}`);
}

describe('requests', () => {
  it('sends only the text after which typing paused', async () => {
    await renderForm();

    await enterText(SEARCH_LABEL, 're');
    await advanceTime(DEBOUNCE_MS - 1);
    await searchPlaces(' rewe  köln ');

    expect(getSearchCalls()).toMatchObject([{query: 'rewe köln'}]);
  });

  it('does not search for one character', async () => {
    await renderForm();

    await searchPlaces('r ');

    expect(getSearchCalls()).toEqual([]);
  });

  it('ignores a late response to an earlier query', async () => {
    await renderForm();
    const resolveFirstSearch = deferNextCall(services.places.searchPlaces);
    await searchPlaces('late');
    await searchPlaces('corner');

    await resolveFirstSearch([buildPlace({name: 'Late Market'})]);

    expect(screen.getByText('Corner Market')).toBeOnTheScreen();
    expect(screen.queryByText('Late Market')).toBeNull();
  });

  it.each(['Cancel', 'Clear search'])('aborts on "%s"', async buttonName => {
    await renderForm();
    deferNextCall(services.places.searchPlaces);
    await searchPlaces('rewe');

    await pressButton(buttonName);

    expect(getSearchCalls()[0].signal.aborted).toBe(true);
    expect(screen.queryByText('Searching…')).toBeNull();
  });

  it('neither asks for the permission nor sends a position without it', async () => {
    await renderForm();

    await searchPlaces('rewe');

    expect(services.location.requestPermission).not.toHaveBeenCalled();
    expect(getSearchCalls()).toMatchObject([{position: null}]);
  });

  it('sends a rounded position if the permission is granted', async () => {
    services.location.hasPermission.mockResolvedValue(true);
    await renderForm();

    await searchPlaces('rewe');

    expect(getSearchCalls()[0].position).toEqual({lat: 50.938, lng: 6.96});
  });
});

describe('results', () => {
  it('shows the distance and the OpenStreetMap credit', async () => {
    services.location.hasPermission.mockResolvedValue(true);
    await renderForm();

    await searchPlaces('corner');

    expect(screen.getByText('350 m')).toBeOnTheScreen();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('saves the selected place under the typed name', async () => {
    await renderForm();
    await enterText('Name', 'My kiosk');

    await selectPlace(buildPlace());

    expect(await saveStoreForm(services)).toMatchObject(
      buildPlace({name: 'My kiosk'}),
    );
  });

  it('fills an empty name and the color from the selected shop', async () => {
    await renderForm();

    await selectPlace(buildPlace({name: 'EDEKA Müller'}));

    expect(await saveStoreForm(services)).toMatchObject({
      name: 'EDEKA Müller',
      colorHex: '#FBC02D',
    });
  });

  it('asks for a name when the selected place is a street', async () => {
    await renderForm();

    await selectPlace(
      buildPlace({name: 'Lindenweg', address: 'Lindenweg, Köln'}),
    );

    expect(screen.getByText('Enter the name of the store')).toBeOnTheScreen();
  });

  it('keeps a color that the shopper chose', async () => {
    await renderForm();
    await pressControl('radio', 'Teal');

    await selectPlace(buildPlace({name: 'EDEKA'}));

    expect(screen.getByRole('radio', {name: 'Teal'})).toBeChecked();
  });

  it('saves no location after the selected place is removed', async () => {
    await renderForm();
    await selectPlace(buildPlace());

    await pressButton('Remove location');

    expect(await saveStoreForm(services)).toMatchObject({
      address: null,
      lat: null,
      lng: null,
      placeRef: null,
    });
  });
});

describe('failures', () => {
  it.each([
    ['unreachable', 'Search isn’t responding'],
    ['notConfigured', 'This version has no search'],
  ])('explains the reason %s', async (reason, expectedTitle) => {
    services.places.searchPlaces.mockRejectedValue(new BackendError(reason));
    await renderForm();

    await searchPlaces('rewe');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('searches again on Retry after being offline', async () => {
    services.network.isOnline.mockResolvedValueOnce(false);
    await renderForm();
    await searchPlaces('corner');

    await pressButton('Retry');
    await waitForRequests();

    expect(screen.getByText('Corner Market')).toBeOnTheScreen();
  });

  it('saves the typed address while the search is still running', async () => {
    deferNextCall(services.places.searchPlaces);
    await renderForm();
    await enterText('Name', 'Kiosk');

    await searchPlaces('Lindenweg 7, Köln');

    expect(await saveStoreForm(services)).toMatchObject({
      address: 'Lindenweg 7, Köln',
      lat: null,
    });
  });
});
