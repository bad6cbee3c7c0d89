import assert from 'node:assert/strict';
import {it, type TestContext} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {RecognitionPool} from '../../src/recognition/RecognitionPool';

function startPool(context: TestContext, overrides = {}) {
  const options = {
    workerPath: require.resolve('./support/scriptedWorker'),
    workerCount: 1,
    maxQueueSize: 1,
    taskTimeoutMs: 120_000,
    responseTimeoutMs: 120_000,
    ...overrides,
  };
  const pool = new RecognitionPool(options);
  context.after(() => pool.close());
  const runTask = async (behavior = 'respond') =>
    (await pool.recognizePhoto(Buffer.from(behavior))) as unknown as {
      pid: number;
      telemetryFlag: string;
    };
  return {pool, runTask, options};
}

function isRunning(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

async function killProcess(pid: number) {
  process.kill(pid, 'SIGKILL');
  while (isRunning(pid)) {
    await sleep(10);
  }
}

it('disables ONNX Runtime telemetry in its workers', async context => {
  const {runTask} = startPool(context);

  assert.equal((await runTask()).telemetryFlag, '1');
});

it('rejects a photo when the queue is full', async context => {
  const {runTask} = startPool(context);
  const acceptedTasks = [runTask(), runTask()];

  await assert.rejects(runTask(), {statusCode: 503, code: 'queue_full'});
  await Promise.all(acceptedTasks);
});

it('rejects a photo at the response timeout', async context => {
  const {runTask} = startPool(context, {responseTimeoutMs: 10});

  await assert.rejects(runTask('block'), {
    statusCode: 503,
    code: 'recognition_timeout',
  });
});

it('replaces a worker that hangs', async context => {
  const {runTask, options} = startPool(context);
  const {pid} = await runTask();

  options.taskTimeoutMs = 10;
  await assert.rejects(runTask('block'), {code: 'recognition_timeout'});
  options.taskTimeoutMs = 120_000;

  assert.notEqual((await runTask()).pid, pid);
  assert.equal(isRunning(pid), false);
});

it('replaces a worker that exits during a task', async context => {
  const {runTask} = startPool(context);
  const {pid} = await runTask();

  await assert.rejects(runTask('exit'), /terminated/);

  assert.notEqual((await runTask()).pid, pid);
});

it('replaces a worker that was killed while idle', async context => {
  const {runTask} = startPool(context);
  const {pid} = await runTask();

  await killProcess(pid);

  assert.notEqual((await runTask()).pid, pid);
});

it('closes after an idle worker was killed', async context => {
  const {pool, runTask} = startPool(context);
  await killProcess((await runTask()).pid);

  await assert.doesNotReject(pool.close());
});
