import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {after, before, describe, it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';

import {isHealthy, startServerProcess} from '../../bench/support/serverProcess';

function spawnEntryPoint(entryPath: string, port: string) {
  return spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: path.join(__dirname, '../..'),
    env: {...process.env, PORT: port},
  });
}

describe('production server', () => {
  it('finishes a request in progress after SIGTERM, then exits with 0', async context => {
    const server = await startServerProcess();
    context.after(server.stop);
    const request = createRequest(`${server.url}/recognize`, {
      method: 'POST',
      headers: {
        expect: '100-continue',
        'content-type': 'multipart/form-data; boundary=b',
      },
    });
    await once(request, 'continue');

    const exitCode = server.stop();
    while (await isHealthy(server.url)) {
      await sleep(20);
    }
    const [response] = await once(request.end('--b--\r\n'), 'response');

    assert.match(await text(response), /photo_missing/);
    assert.equal(await exitCode, 0);
  });

  it('exits with 1 and one line for a bad setting', async () => {
    const child = spawnEntryPoint('server/src/index.ts', 'abc');

    const [errorOutput, [exitCode]] = await Promise.all([
      text(child.stderr),
      once(child, 'exit'),
    ]);

    assert.match(errorOutput, /^Error: PORT must be .*, received "abc"$/m);
    assert.equal(exitCode, 1);
  });
});

describe('development server', () => {
  let child: ReturnType<typeof spawnEntryPoint>;
  let url: string | undefined;

  async function getAllowedOrigin(origin: string) {
    const response = await fetch(`${url}/places?q=rewe`, {headers: {origin}});
    return response.headers.get('access-control-allow-origin');
  }

  before(async () => {
    child = spawnEntryPoint('dev/server/index.ts', '0');
    child.stderr.pipe(process.stderr);
    for await (const line of createInterface({input: child.stdout})) {
      url = /listening at ([^"]+)/.exec(line)?.[1];
      if (url) {
        break;
      }
    }
  });

  after(() => child.kill());

  it('serves search and routing', async () => {
    const response = await fetch(`${url}/health`);

    assert.deepEqual(await response.json(), {
      status: 'ok',
      hasPlaceSearch: true,
      hasRouting: true,
    });
  });

  it('allows requests from the preview', async () => {
    const origin = 'http://127.0.0.1:8082';

    assert.equal(await getAllowedOrigin(origin), origin);
  });

  it('allows no request from a remote origin', async () => {
    assert.equal(await getAllowedOrigin('https://example.com'), null);
  });
});
