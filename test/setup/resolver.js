const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Resolves as Metro does, so that libraries load from source and Babel compiles their worklets. */
module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    // bwip-js exports its generic build only under the import condition.
    conditions: request === 'bwip-js/generic' ? ['import'] : options.conditions,
    packageFilter: manifest =>
      typeof manifest['react-native'] === 'string'
        ? {...manifest, main: manifest['react-native']}
        : manifest,
  });
