/** Brightness levels range from 0 to 1. */
export interface DisplayService {
  getBrightness(): Promise<number>;
  setBrightness(level: number): Promise<void>;
  /** iOS writes `previousLevel` back; Android clears the window's override instead. */
  restoreBrightness(previousLevel: number): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}
