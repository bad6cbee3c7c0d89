import type {ValhallaConfig} from '@valhallajs/valhallajs';

// The output of `npx valhalla build_config` without its paths, sockets and logging.
// The package's `getConfig()` passes an option that its own script rejects.
import defaults from './valhallaDefaults.json';

// For each thread of Node's pool.
const MAX_TILE_CACHE_BYTES = 256 * 1024 * 1024;

export function createValhallaConfig(tileDirectory: string): ValhallaConfig {
  return {
    ...defaults,
    // Valhalla writes its own log, past the serializers that keep requests private.
    logging: {type: ''},
    mjolnir: {
      ...defaults.mjolnir,
      tile_dir: tileDirectory,
      max_cache_size: MAX_TILE_CACHE_BYTES,
    },
  };
}
