import {act} from '@testing-library/react-native';

import {buildPlace} from '../../fakes/fakeGeoServices';
import {buildStore} from '../../support/builders';
import {enterText, pressButton} from '../../support/interactions';
import {advanceTime, getStoredWallet, renderApp} from '../../support/renderApp';

export const SEARCH_LABEL = 'Search for a store or address';
export const DEBOUNCE_MS = 300;

/** "Corner Market", with the coordinates and address of the fake search result. */
export function buildLocatedStore(overrides = {}) {
  return buildStore({...buildPlace(), ...overrides});
}

export async function renderStoresTab(wallet, services) {
  const usedServices = await renderApp(wallet, services);
  await pressButton('Stores');
  return usedServices;
}

export async function renderNewStoreForm(wallet, services) {
  const usedServices = await renderStoresTab(wallet, services);
  await pressButton('Add store');
  return usedServices;
}

/** Opens the form of the store whose card starts with `name`. */
export function openStore(name) {
  return pressButton(new RegExp(`^${name},`));
}

/** Taps Navigate, and waits for the position, the address lookup and the route. */
export async function navigateToStore() {
  await pressButton(/^Navigate/);
  await waitForRequests();
}

export async function waitForRequests() {
  await advanceTime(DEBOUNCE_MS);
  await advanceTime();
}

export async function renderMap(store, services) {
  const usedServices = await renderStoresTab({stores: [store]}, services);
  await navigateToStore();
  return usedServices;
}

export async function searchPlaces(text) {
  await enterText(SEARCH_LABEL, text);
  await advanceTime(DEBOUNCE_MS);
}

/** Saves the form and returns the last stored store. */
export async function saveStoreForm(services) {
  await pressButton('Save');
  await advanceTime();
  return getStoredWallet(services).stores.at(-1);
}

/** Leaves the next call of `mock` pending, and returns the function that resolves it. */
export function deferNextCall(mock) {
  let resolveCall;
  mock.mockImplementationOnce(
    () => new Promise(resolve => (resolveCall = resolve)),
  );
  return value => act(async () => resolveCall(value));
}
