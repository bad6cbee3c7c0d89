import {createReduxStore} from '../../../src/state/createReduxStore';
import {createWalletLoader} from '../../../src/state/persistence/createWalletLoader';
import {STORAGE_KEY} from '../../../src/state/persistence/storedWallet';
import {JPEG_BASE64} from '../../fakes/fakePhotoFiles';
import {createFakeServices} from '../../fakes/fakeServices';
import {NOW, serializeWallet} from '../../support/builders';

beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
});

/** Lets all pending promises settle without firing a timer, as in a suspended app. */
export function flushPromises() {
  return jest.requireActual('node:timers/promises').setImmediate();
}

/** Returns the services of a phone that has stored `wallet` and has the files `photoRefs`. */
export function createServicesWith(wallet, photoRefs = []) {
  const services = createFakeServices();
  services.storage.values.set(STORAGE_KEY, serializeWallet(wallet));
  for (const photoRef of photoRefs) {
    services.photoFiles.base64ByPhotoRef.set(photoRef, JPEG_BASE64);
  }
  return services;
}

/** Starts the state layer without screens. */
export async function launchState(services) {
  const result = await createWalletLoader(services)();
  expect(result.status).toBe('loaded');
  const reduxStore = await createReduxStore(services, result.wallet);
  await flushPromises();
  return {...reduxStore, services};
}

export function launchStateWith(wallet, photoRefs) {
  return launchState(createServicesWith(wallet, photoRefs));
}

/** Makes each call of `service[methodName]` reject until the returned spy is restored. */
export function injectFailure(service, methodName) {
  return jest
    .spyOn(service, methodName)
    .mockRejectedValue(new Error(`${methodName} failed`));
}
