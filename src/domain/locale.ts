import type {AppSettings, Country, Language} from '../types/settings';

/** Resolves `system` to the first supported entry of `deviceLanguageCodes`, or to English. */
export function resolveLanguage(
  setting: AppSettings['language'],
  deviceLanguageCodes: string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return (
    deviceLanguageCodes.find(code => code === 'de' || code === 'en') ?? 'en'
  );
}

export function resolveCountry(regionCode: string): Country {
  return regionCode === 'AT' ? 'AT' : 'DE';
}
