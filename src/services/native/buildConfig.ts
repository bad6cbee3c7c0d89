import {NativeModules} from 'react-native';

import {buildSettingsSchema} from './buildSettingsSchema';

interface BuildConfig {
  backendUrl: string | null;
  /** Only Android needs the key; iOS uses Apple Maps. */
  hasGoogleMapsKey: boolean;
}

const DEVELOPMENT_BACKEND_PORT = 3000;

function loadConfigFile(): unknown {
  try {
    // The file is untracked. Metro treats a require inside `try` as optional.
    return require('../../../build-config.json');
  } catch {
    return {};
  }
}

/** Returns the backend on the machine that serves the bundle, or null if the bundle is a local file. */
function getDevelopmentBackendUrl(): string | null {
  const scriptUrl: string | null =
    NativeModules.SourceCode.getConstants().scriptURL;
  return scriptUrl?.startsWith('http')
    ? `http://${new URL(scriptUrl).hostname}:${DEVELOPMENT_BACKEND_PORT}`
    : null;
}

const settings = buildSettingsSchema.parse(loadConfigFile());

export const buildConfig: BuildConfig = {
  backendUrl:
    settings.backendUrl ?? (__DEV__ ? getDevelopmentBackendUrl() : null),
  hasGoogleMapsKey: settings.googleMapsApiKey !== null,
};
