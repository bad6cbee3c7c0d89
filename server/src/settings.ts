import {existsSync} from 'node:fs';
import {z} from 'zod';

import {getPlaceIndexPath} from './geoData';

export interface Settings {
  host: string;
  port: number;
  /** The output of `npm run import-osm`; null disables search and routing. */
  geoDataDirectory: string | null;
  rateLimitPerMinute: number;
  /** The proxies whose X-Forwarded-For header is trusted: none, all, or a list. */
  trustProxy: boolean | string[];
}

const proxyListSchema = z
  .string()
  .transform(list => list.split(',').map(address => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])));

/** Reads the settings from `environment`, where an empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  function readVariable<Value>(
    name: string,
    schema: z.ZodType<Value>,
    expectation: string,
  ): Value | undefined {
    const text = environment[name]?.trim();
    if (!text) {
      return undefined;
    }
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new Error(`${name} must be ${expectation}, received "${text}"`);
    }
    return result.data;
  }

  const host = readVariable(
    'HOST',
    z.union([z.hostname(), z.ipv6()]),
    'a host name or an IP address',
  );
  const port = readVariable(
    'PORT',
    z.coerce.number().int().min(0).max(65535),
    'an integer from 0 to 65535',
  );
  const geoDataDirectory = readVariable(
    'GEO_DATA_DIRECTORY',
    z.string().refine(directory => existsSync(getPlaceIndexPath(directory))),
    'a directory written by "npm run import-osm"',
  );
  const rateLimitPerMinute = readVariable(
    'RATE_LIMIT_PER_MINUTE',
    z.coerce.number().int().positive(),
    'a positive integer',
  );
  const trustProxy = readVariable(
    'TRUST_PROXY',
    z.union([
      z.stringbool({truthy: ['true'], falsy: ['false']}),
      proxyListSchema,
    ]),
    'true, false, or comma-separated IP addresses and CIDR ranges',
  );
  return {
    host: host ?? '127.0.0.1',
    port: port ?? 3000,
    geoDataDirectory: geoDataDirectory ?? null,
    rateLimitPerMinute: rateLimitPerMinute ?? 120,
    trustProxy: trustProxy ?? false,
  };
}
