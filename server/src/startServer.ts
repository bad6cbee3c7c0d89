import type {FastifyInstance} from 'fastify';

import type {Settings} from './settings';

// Longer than a recognition request and shorter than the 30 s that orchestrators commonly allow.
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Listens until SIGINT or SIGTERM, then finishes the requests in progress and closes `app`. */
export async function startServer(
  app: FastifyInstance,
  {host, port}: Settings,
): Promise<void> {
  async function handleSignal(signal: NodeJS.Signals): Promise<void> {
    app.log.info({signal}, 'shutting down');
    setTimeout(() => {
      app.log.error(`shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    // close() would wait for a keep-alive connection that becomes idle after the call.
    setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CONNECTION_CHECK_INTERVAL_MS,
    ).unref();
    await app.close();
  }

  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
  try {
    await app.listen({host, port});
  } catch (error) {
    await app.close();
    throw error;
  }
}
