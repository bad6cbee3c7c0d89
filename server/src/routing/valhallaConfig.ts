import type {ValhallaConfig} from '@valhallajs/valhallajs';

// The output of `npx valhalla build_config` without its paths, sockets and logging.
// The package's `getConfig()` passes an option that its own script rejects.
import defaults from './valhallaDefaults.json';

// For each thread of Node's pool.
const MAX_TILE_CACHE_BYTES = 256 * 1024 * 1024;

export function createValhallaConfig(tileDirectory: string): ValhallaConfig {
  return {
    ...defaults,
    // Valhalla's own log is not JSON, and nothing keeps request details out of it.
    logging: {type: ''},
    mjolnir: {
      ...defaults.mjolnir,
      tile_dir: tileDirectory,
      max_cache_size: MAX_TILE_CACHE_BYTES,
    },
  };
}
