const FILE_URI_PREFIX = 'file://';

/** Converts an absolute path to a percent-encoded `file:` URI. */
export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/**
 * Converts a `file:` URI to a path, because react-native-fs strips the scheme
 * without decoding. Returns a `content:` URI unchanged, which it can read.
 */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URI_PREFIX.length))
    : uri;
}
