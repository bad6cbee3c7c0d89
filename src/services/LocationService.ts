import type {Coordinates} from '@bonparat/contract';

export interface LocationService {
  /** Never shows a system prompt. Approximate access counts as granted. */
  hasPermission(): Promise<boolean>;
  /** Asks for when-in-use access and resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects if no recent position arrives in time. */
  getPosition(): Promise<Coordinates>;
}
