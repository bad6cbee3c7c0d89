/** Loads the module as a build would. `settings` is undefined if build-config.json is missing. */
function loadBuildConfig({isDebug, settings}) {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    NativeModules: {
      SourceCode: {
        getConstants: () => ({
          scriptURL: 'http://192.168.1.20:8081/index.bundle',
        }),
      },
    },
  }));
  jest.doMock(
    '../../../build-config.json',
    () => {
      if (!settings) {
        throw new Error('Cannot find module');
      }
      return settings;
    },
    {virtual: true},
  );
  jest.replaceProperty(globalThis, '__DEV__', isDebug);
  return require('../../../src/services/native/buildConfig').buildConfig;
}

it('has no backend and no Maps key in a release without the file', () => {
  expect(loadBuildConfig({isDebug: false})).toEqual({
    backendUrl: null,
    hasGoogleMapsKey: false,
  });
});

it('uses the machine that serves the bundle in a debug build without the file', () => {
  expect(loadBuildConfig({isDebug: true}).backendUrl).toBe(
    'http://192.168.1.20:3000',
  );
});

it.each([true, false])(
  'uses the settings of the file when isDebug is %s',
  isDebug => {
    const settings = {
      backendUrl: 'https://api.example.org',
      googleMapsApiKey: 'key',
    };

    expect(loadBuildConfig({isDebug, settings})).toEqual({
      backendUrl: 'https://api.example.org',
      hasGoogleMapsKey: true,
    });
  },
);

it('refuses a cleartext URL', () => {
  const settings = {backendUrl: 'http://api.example.org'};

  expect(() => loadBuildConfig({isDebug: false, settings})).toThrow(
    'backendUrl must be an https URL',
  );
});
