// Hermes has neither API, so code that depends on one must fail here too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// zrender reads `self` on load; React Native defines it and Node does not.
globalThis.self = globalThis;

require('@shopify/flash-list/jestSetup');
