export interface LocaleService {
  /** The device's ISO 639-1 language codes, most preferred first. */
  getLanguageCodes(): string[];
  /** The device's ISO 3166-1 region, as in `AT`. */
  getRegionCode(): string;
}
