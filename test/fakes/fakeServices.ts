import {createFakeAppState} from './fakeAppState';
import {createFakeCamera} from './fakeCamera';
import {createFakeCharts} from './fakeCharts';
import {createFakeDisplay} from './fakeDisplay';
import {createFakeDocuments} from './fakeDocuments';
import {createFakeGeoServices} from './fakeGeoServices';
import {createFakeImages} from './fakeImages';
import {createFakeNotifications} from './fakeNotifications';
import {createFakePhotoFiles} from './fakePhotoFiles';
import {createFakeRecognition} from './fakeRecognition';
import {createFakeSnapshot} from './fakeSnapshot';
import {createFakeStorage} from './fakeStorage';

/** An online phone in Germany that is set to English. */
export function createFakeServices() {
  return {
    appState: createFakeAppState(),
    camera: createFakeCamera(),
    charts: createFakeCharts(),
    display: createFakeDisplay(),
    documents: createFakeDocuments(),
    haptics: {signalSuccess: jest.fn()},
    images: createFakeImages(),
    links: {
      openAppSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
    },
    locale: {
      getLanguageCodes: jest.fn(() => ['en']),
      getRegionCode: jest.fn(() => 'DE'),
    },
    network: {isOnline: jest.fn(async () => true)},
    notifications: createFakeNotifications(),
    photoFiles: createFakePhotoFiles(),
    recognition: createFakeRecognition(),
    snapshot: createFakeSnapshot(),
    storage: createFakeStorage(),
    ...createFakeGeoServices(),
  };
}
