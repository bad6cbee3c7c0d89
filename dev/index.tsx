import {AppRegistry} from 'react-native';

import {App} from '../App';
import {name as appName} from '../app.json';
import {createPreviewServices} from './previewServices';

async function startPreview(): Promise<void> {
  const services = await createPreviewServices(
    new URLSearchParams(window.location.search),
  );
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
  });
}

startPreview();
