import {availableParallelism} from 'node:os';
import {RECOGNITION_TIMEOUT_MS} from '@bonparat/contract';
import multipart from '@fastify/multipart';
import type {FastifyInstance} from 'fastify';
import {readPhotoUpload} from './photoUpload';
import {RecognitionPool} from './RecognitionPool';

const CORES_PER_WORKER = 2;
const MAX_WORKER_COUNT = 4;
const QUEUE_SIZE_PER_WORKER = 16;
const TASK_TIMEOUT_MS = 15_000;
/** The part of the client's timeout that is reserved for the upload. */
const UPLOAD_ALLOWANCE_MS = 4_000;
const RETRY_AFTER_SECONDS = 5;

/** Registers `POST /recognize` and owns its worker pool. */
export async function recognitionRoutes(app: FastifyInstance): Promise<void> {
  const workerCount = Math.min(
    MAX_WORKER_COUNT,
    Math.ceil(availableParallelism() / CORES_PER_WORKER),
  );
  const pool = new RecognitionPool({
    workerPath: require.resolve('./worker'),
    workerCount,
    maxQueueSize: workerCount * QUEUE_SIZE_PER_WORKER,
    taskTimeoutMs: TASK_TIMEOUT_MS,
    responseTimeoutMs: RECOGNITION_TIMEOUT_MS - UPLOAD_ALLOWANCE_MS,
  });
  app.addHook('onClose', () => pool.close());

  app.addHook('onSend', async (_request, reply) => {
    if (reply.statusCode === 503) {
      reply.header('Retry-After', RETRY_AFTER_SECONDS);
    }
  });

  await app.register(multipart);
  app.post('/recognize', async request =>
    pool.recognizePhoto(await readPhotoUpload(request)),
  );
}
