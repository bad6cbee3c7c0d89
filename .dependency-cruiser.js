// Each directory of src/ with the directories that it may import.
const ALLOWED_IMPORTS = {
  screens: 'components|context|state|services|domain|i18n|theme|types|utils',
  components: 'context|services|domain|i18n|theme|types|utils',
  context: 'services|domain|i18n|theme|types',
  state: 'services|domain|i18n|types|utils',
  i18n: 'domain|types',
  domain: 'types|utils',
  theme: 'types',
  types: 'types',
  utils: 'utils',
};

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/',
  '@react-native-async-storage/',
  '@react-native-community/',
  '@react-native-documents/',
  '@wuba/',
  'expo',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-vision-camera',
];

function forbidImport(name, from, to) {
  return {name, severity: 'error', from, to};
}

module.exports = {
  forbidden: [
    forbidImport('no-cycle', {}, {circular: true}),
    ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) =>
      forbidImport(
        `${layer}-imports-one-way`,
        {path: `^src/${layer}/`},
        {path: '^src/', pathNot: `^src/(${layer}|${allowedLayers})/`},
      ),
    ),
    forbidImport(
      'services-import-no-feature',
      {path: '^src/services/'},
      {path: '^src/(navigation|screens|state)/'},
    ),
    forbidImport(
      'domain-imports-no-react',
      {path: '^src/domain/'},
      {path: '^node_modules/@?react'},
    ),
    forbidImport(
      'only-the-entry-imports-adapters',
      {pathNot: '^(index\\.js|src/services/native/)'},
      {path: '^src/services/native/'},
    ),
    forbidImport(
      'only-adapters-import-native-libraries',
      {pathNot: '^src/services/native/'},
      {path: `^node_modules/(${NATIVE_ONLY_PACKAGES.join('|')})`},
    ),
    forbidImport(
      'product-imports-no-tooling',
      {},
      {path: '^(dev|test|bench|scripts|screenshots)/'},
    ),
    forbidImport(
      'app-imports-no-server',
      {pathNot: '^server/'},
      {path: '^server/'},
    ),
    forbidImport(
      'backend-imports-no-app',
      {path: '^(server|contract)/'},
      {path: '^src/'},
    ),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'node', 'default'],
    },
  },
};
