import {createPlaceClient} from '../src/services/http/placeClient';
import {createRecognitionClient} from '../src/services/http/recognitionClient';
import {createRouteClient} from '../src/services/http/routeClient';
import type {Services} from '../src/services/Services';
import {createFakeAppState} from '../test/fakes/fakeAppState';
import {createFakeDisplay} from '../test/fakes/fakeDisplay';
import {createScenarioEntries} from './scenarios/scenarioEntries';
import {createCameraStandIn} from './standIns/camera';
import {chartStandIn} from './standIns/charts';
import {documentStandIn} from './standIns/documents';
import {imageStandIn} from './standIns/images';
import {createLocationStandIn} from './standIns/location';
import {mapStandIn} from './standIns/maps';
import {createNotificationStandIn} from './standIns/notifications';
import {createPhotoFileStandIn} from './standIns/photoFiles';
import {createMemoryDisk, openBrowserDisk} from './standIns/previewDisk';
import {createSnapshotStandIn, createStorageStandIn} from './standIns/storage';

const BACKEND_URL = 'http://127.0.0.1:3000';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** The real backend clients, and a stand-in for everything that needs a phone. */
export async function createPreviewServices(
  query: URLSearchParams,
): Promise<Services> {
  const scenario = query.get('scenario');
  const disk =
    scenario === null
      ? await openBrowserDisk()
      : createMemoryDisk(await createScenarioEntries(scenario));
  const appState = createFakeAppState();
  document.addEventListener('visibilitychange', () =>
    appState.setIsActive(!document.hidden),
  );

  return {
    appState,
    camera: createCameraStandIn(query.get('camera')),
    charts: chartStandIn,
    display: createFakeDisplay(),
    documents: documentStandIn,
    haptics: {signalSuccess: () => console.info('A phone vibrates here.')},
    images: imageStandIn,
    links: {
      openAppSettings: async () =>
        console.info('A phone opens the system settings here.'),
      openUrl: async url => console.info(`A phone opens ${url} here.`),
    },
    locale: {
      getLanguageCodes: () => navigator.languages.map(tag => tag.slice(0, 2)),
      getRegionCode: () => navigator.language.slice(3, 5),
    },
    location: createLocationStandIn(query),
    maps: mapStandIn,
    network: {isOnline: async () => navigator.onLine},
    notifications: createNotificationStandIn(query),
    photoFiles: createPhotoFileStandIn(disk),
    places: createPlaceClient(BACKEND_URL),
    recognition: createRecognitionClient(BACKEND_URL, fetchBlob),
    routes: createRouteClient(BACKEND_URL),
    snapshot: createSnapshotStandIn(disk),
    storage: createStorageStandIn(disk),
  };
}
