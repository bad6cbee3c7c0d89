import type {ForkOptions} from 'node:child_process';
import type {RecognitionResult} from '@bonparat/contract';
import workerpool, {type Pool} from 'workerpool';
import {HttpError} from '../HttpError';

interface RecognitionPoolOptions {
  /** A workerpool script that exposes `recognizePhoto(photo, deadline)`. */
  workerPath: string;
  workerCount: number;
  maxQueueSize: number;
  /** A worker that spends longer on one photo is replaced. */
  taskTimeoutMs: number;
  /** The limit for queueing and recognition together. */
  responseTimeoutMs: number;
}

const FORK_OPTIONS: ForkOptions = {
  // A small young generation frees image and tensor buffers early.
  execArgv: [
    '--require',
    require.resolve('tsx/cjs'),
    '--max-semi-space-size=2',
  ],
  // The default, JSON, would send the photo as an array of numbers.
  serialization: 'advanced',
  env: {
    ...process.env,
    // ONNX Runtime sends telemetry unless this is set before it loads.
    ORT_DISABLE_TELEMETRY: '1',
    // glibc otherwise keeps freed memory in one arena per thread.
    MALLOC_ARENA_MAX: '1',
  },
};

const CLOSE_TIMEOUT_MS = 2_000;

// workerpool reports these two states by message only.
const QUEUE_FULL_MESSAGE = 'Max queue size';
const IDLE_WORKER_EXITED_MESSAGE = 'Worker is terminated';

function createTimeoutError(timeoutMs: number): HttpError {
  return new HttpError(
    503,
    'recognition_timeout',
    `recognition did not finish within ${timeoutMs} ms`,
  );
}

/**
 * Runs recognition in child processes. Inference blocks the event loop, and
 * terminating a worker thread during inference aborts the whole process.
 */
export class RecognitionPool {
  private readonly pool: Pool;

  constructor(private readonly options: RecognitionPoolOptions) {
    this.pool = workerpool.pool(options.workerPath, {
      workerType: 'process',
      minWorkers: 1,
      maxWorkers: options.workerCount,
      maxQueueSize: options.maxQueueSize,
      forkOpts: FORK_OPTIONS,
    });
  }

  async recognizePhoto(photo: Buffer): Promise<RecognitionResult> {
    const {responseTimeoutMs} = this.options;
    const deadline = Date.now() + responseTimeoutMs;
    let timer: NodeJS.Timeout | undefined;
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(
        () => reject(createTimeoutError(responseTimeoutMs)),
        responseTimeoutMs,
      );
    });
    try {
      return await Promise.race([this.runTask(photo, deadline), timeout]);
    } finally {
      clearTimeout(timer);
    }
  }

  async close(): Promise<void> {
    // workerpool waits forever for a worker that has already exited, as after Ctrl+C.
    await this.pool.terminate(true, CLOSE_TIMEOUT_MS).catch(() => undefined);
  }

  private async runTask(
    photo: Buffer,
    deadline: number,
  ): Promise<RecognitionResult> {
    try {
      return await this.pool
        .exec('recognizePhoto', [photo, deadline])
        .timeout(this.options.taskTimeoutMs);
    } catch (error) {
      // workerpool notices an idle worker's exit only when it assigns a task to it.
      if ((error as Error).message === IDLE_WORKER_EXITED_MESSAGE) {
        return this.runTask(photo, deadline);
      }
      throw this.translateError(error as Error);
    }
  }

  private translateError(error: Error & Partial<HttpError>): Error {
    // A worker's HttpError keeps its properties but loses its class in transit.
    if (error.statusCode && error.code) {
      return new HttpError(error.statusCode, error.code, error.message);
    }
    if (error instanceof workerpool.Promise.TimeoutError) {
      return createTimeoutError(this.options.taskTimeoutMs);
    }
    if (error.message.startsWith(QUEUE_FULL_MESSAGE)) {
      return new HttpError(
        503,
        'queue_full',
        `recognition queue is full at ${this.options.maxQueueSize} photos`,
      );
    }
    return error;
  }
}
