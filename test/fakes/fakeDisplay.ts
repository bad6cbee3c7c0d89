/** Behaves like iOS, where the level is device-wide and has to be written back. */
export function createFakeDisplay() {
  const display = {
    brightness: 0.3,
    isKeptAwake: false,
    writtenLevels: [] as number[],
    getBrightness: async (): Promise<number> => display.brightness,
    async setBrightness(level: number) {
      display.brightness = level;
      display.writtenLevels.push(level);
    },
    restoreBrightness: (level: number): Promise<void> =>
      display.setBrightness(level),
    async setKeepAwake(isEnabled: boolean) {
      display.isKeptAwake = isEnabled;
    },
  };
  return display;
}
