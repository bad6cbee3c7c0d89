import type {Coordinates} from '@bonparat/contract';

/** What a map draws and fits into its view. */
export interface MapContent {
  destination: Coordinates;
  pinColorHex: string;
  /** The shopper's position. Set only while the location permission is granted. */
  position: Coordinates | null;
  /** Empty without a route. */
  routePoints: Coordinates[];
}
