import {createTheme, ThemeProvider as RneuiThemeProvider} from '@rneui/themed';
import {createContext, useContext, type ReactElement, type ReactNode} from 'react';

import {COLORS, RADIUS, SPACING, type Colors, type ColorScheme} from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {scheme: 'light', colors: COLORS.light},
  dark: {scheme: 'dark', colors: COLORS.dark},
};

function createRneuiTheme({scheme, colors}: Theme) {
  return createTheme({
    mode: scheme,
    components: {
      Card: {
        containerStyle: {
          margin: 0,
          padding: 0,
          overflow: 'hidden',
          borderRadius: RADIUS.card,
          borderColor: colors.border,
          backgroundColor: colors.card,
          elevation: 0,
          shadowOpacity: 0,
        },
      },
      Divider: {color: colors.border, width: 1},
      ListItem: {
        pad: SPACING.lg,
        containerStyle: {
          paddingHorizontal: SPACING.lg,
          paddingVertical: SPACING.md,
          backgroundColor: 'transparent',
        },
      },
    },
  });
}

const RNEUI_THEMES = {light: createRneuiTheme(THEMES.light), dark: createRneuiTheme(THEMES.dark)};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({scheme, children}: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <RneuiThemeProvider theme={RNEUI_THEMES[scheme]}>{children}</RneuiThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
