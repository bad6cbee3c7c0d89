import assert from 'node:assert/strict';
import {it} from 'node:test';

import {readSettings} from '../src/settings';

it('uses the defaults for unset and empty variables', () => {
  assert.deepEqual(readSettings({PORT: ''}), {
    host: '127.0.0.1',
    port: 3000,
    geoDataDirectory: null,
    rateLimitPerMinute: 120,
    trustProxy: false,
  });
});

it('reads the address and the rate limit', () => {
  const {host, port, rateLimitPerMinute} = readSettings({
    HOST: '0.0.0.0',
    PORT: '8080',
    RATE_LIMIT_PER_MINUTE: '30',
  });

  assert.deepEqual([host, port, rateLimitPerMinute], ['0.0.0.0', 8080, 30]);
});

for (const [text, expected] of [
  ['true', true],
  ['false', false],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
] as const) {
  it(`reads TRUST_PROXY=${text}`, () => {
    assert.deepEqual(readSettings({TRUST_PROXY: text}).trustProxy, expected);
  });
}

for (const [name, value] of [
  ['HOST', 'http://localhost'],
  ['PORT', 'abc'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY', '1'],
  ['GEO_DATA_DIRECTORY', 'missing-directory'],
]) {
  it(`names the variable and the value when it rejects ${name}=${value}`, () => {
    assert.throws(
      () => readSettings({[name]: value}),
      new RegExp(`${name} must be .+, received "${value}"`),
    );
  });
}
