export interface HapticService {
  /** One short vibration. */
  signalSuccess(): void;
}
