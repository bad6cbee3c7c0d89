import {ThemeProvider as ElementsThemeProvider} from '@rneui/themed';
import {createContext, useContext, useMemo, type ReactNode} from 'react';

import {COLORS, type Colors, type ColorScheme} from '../theme/colors';
import {createElementsTheme} from '../theme/libraryThemes';

const SchemeContext = createContext<ColorScheme>('light');

interface ColorSchemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ColorSchemeProvider({
  scheme,
  children,
}: ColorSchemeProviderProps): ReactNode {
  const elementsTheme = useMemo(() => createElementsTheme(scheme), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <ElementsThemeProvider theme={elementsTheme}>
        {children}
      </ElementsThemeProvider>
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}
