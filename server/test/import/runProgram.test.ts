import assert from 'node:assert/strict';
import {Readable} from 'node:stream';
import {it} from 'node:test';

import {runProgram} from '../../src/import/runProgram';

function runScript(script: string) {
  return Readable.from(runProgram(process.execPath, ['-e', script])).toArray();
}

it('yields the lines of the output', async () => {
  assert.deepEqual(await runScript('console.log("a\\nb")'), ['a', 'b']);
});

it('reports the exit code and the error output', async () => {
  await assert.rejects(
    runScript('console.error("bad input"); process.exitCode = 2'),
    /exited with 2\nbad input/,
  );
});

it('fails if the program is killed', async () => {
  await assert.rejects(
    runScript('process.kill(process.pid, "SIGKILL")'),
    /exited with SIGKILL/,
  );
});

it('names a program that is not installed', async () => {
  await assert.rejects(
    runProgram('missing-program', []).next(),
    /cannot start missing-program/,
  );
});
