import path from 'node:path';

export function getPlaceIndexPath(geoDataDirectory: string): string {
  return path.resolve(geoDataDirectory, 'places.sqlite');
}

export function getTileDirectory(geoDataDirectory: string): string {
  return path.resolve(geoDataDirectory, 'routing-tiles');
}
