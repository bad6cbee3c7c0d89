// Hermes has neither API, so code that depends on one must fail here too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// zrender reads `self` on load; React Native defines it and Node does not.
globalThis.self = globalThis;

// The phone's FormData takes {uri, name, type} parts, and axios captures the class on load.
globalThis.FormData =
  // eslint-disable-next-line @react-native/no-deep-imports -- It has no top-level export.
  require('react-native/Libraries/Network/FormData').default;

require('@shopify/flash-list/jestSetup');
