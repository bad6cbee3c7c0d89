import {useCallback, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';

import {resolveLanguage} from '../domain/locale';
import {getI18n} from '../i18n/getI18n';
import type {AppSettings} from '../types/settings';
import {useServices} from './ServicesContext';
import {ColorSchemeProvider} from './ThemeContext';
import {useForegroundValue} from './useAppState';

interface AppearanceProviderProps
  extends Pick<AppSettings, 'theme' | 'language'> {
  children: ReactNode;
}

/** Resolves the `system` settings against the device, and provides colors and translations. */
export function AppearanceProvider({
  theme,
  language,
  children,
}: AppearanceProviderProps): ReactNode {
  const {locale} = useServices();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const deviceLanguageCodes = useForegroundValue(
    useCallback(() => locale.getLanguageCodes(), [locale]),
  );
  const resolvedLanguage = resolveLanguage(language, deviceLanguageCodes);

  return (
    <I18nextProvider i18n={getI18n(resolvedLanguage)}>
      <ColorSchemeProvider scheme={theme === 'system' ? deviceScheme : theme}>
        {children}
      </ColorSchemeProvider>
    </I18nextProvider>
  );
}
