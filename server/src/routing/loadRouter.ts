import {access} from 'node:fs/promises';
import type {Actor} from '@valhallajs/valhallajs';

import {createValhallaConfig} from './valhallaConfig';

/** Returns null, with a warning, if the tiles are missing or Valhalla has no build for this platform. */
export async function loadRouter(
  tileDirectory: string,
  logger: {warn(message: string): void},
): Promise<Actor | null> {
  try {
    await access(tileDirectory);
    const valhalla = await import('@valhallajs/valhallajs');
    return new valhalla.Actor(createValhallaConfig(tileDirectory));
  } catch (error) {
    logger.warn(`routing is disabled: ${(error as Error).message}`);
    return null;
  }
}
