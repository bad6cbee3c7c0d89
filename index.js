import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createPlaceClient} from './src/services/http/placeClient';
import {createRecognitionClient} from './src/services/http/recognitionClient';
import {createRouteClient} from './src/services/http/routeClient';
import {appStateService} from './src/services/native/appStateService';
import {buildConfig} from './src/services/native/buildConfig';
import {cameraService} from './src/services/native/cameraService';
import {chartService} from './src/services/native/chartService';
import {displayService} from './src/services/native/displayService';
import {documentService} from './src/services/native/documentService';
import {hapticService} from './src/services/native/hapticService';
import {imageService} from './src/services/native/imageService';
import {linkService} from './src/services/native/linkService';
import {localeService} from './src/services/native/localeService';
import {locationService} from './src/services/native/locationService';
import {mapService} from './src/services/native/mapService';
import {networkService} from './src/services/native/networkService';
import {notificationService} from './src/services/native/notificationService';
import {photoFileService} from './src/services/native/photoFileService';
import {snapshotService} from './src/services/native/snapshotService';
import {storageService} from './src/services/native/storageService';
import {registerBackgroundReminders} from './src/state/reminders/backgroundReminders';

/** @type {import('./src/services/Services').Services} */
const services = {
  appState: appStateService,
  camera: cameraService,
  charts: chartService,
  display: displayService,
  documents: documentService,
  haptics: hapticService,
  images: imageService,
  links: linkService,
  locale: localeService,
  location: locationService,
  maps: mapService,
  network: networkService,
  notifications: notificationService,
  photoFiles: photoFileService,
  places: createPlaceClient(buildConfig.backendUrl),
  recognition: createRecognitionClient(buildConfig.backendUrl),
  routes: createRouteClient(buildConfig.backendUrl),
  snapshot: snapshotService,
  storage: storageService,
};

// Android delivers a reminder to a process without a UI, so this cannot wait for App to mount.
registerBackgroundReminders(services);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
