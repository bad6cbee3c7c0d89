export interface NetworkService {
  /** False only when the device is known to have no connection. */
  isOnline(): Promise<boolean>;
}
