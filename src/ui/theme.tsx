import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider } from 'react-native-paper';

import type { ThemePreference } from '@/domain/settings/settings';

import { type Colors, DARK_COLORS, LIGHT_COLORS, mixColors, SCRIM_COLOR, TINT } from './tokens';

const ColorsContext = createContext<Colors>(LIGHT_COLORS);

/** Replaces every colour role, so that none of Paper's purple remains. */
function createPaperColors({
  background,
  surface,
  text,
  secondaryText,
  outline,
  danger,
}: Colors): MD3Theme['colors'] {
  return {
    primary: text,
    onPrimary: surface,
    primaryContainer: outline,
    onPrimaryContainer: text,
    secondary: text,
    onSecondary: surface,
    secondaryContainer: outline,
    onSecondaryContainer: text,
    tertiary: text,
    onTertiary: surface,
    tertiaryContainer: outline,
    onTertiaryContainer: text,
    error: danger,
    onError: surface,
    errorContainer: mixColors(danger, surface, TINT.chip),
    onErrorContainer: text,
    background,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: background,
    onSurfaceVariant: secondaryText,
    surfaceDisabled: outline,
    onSurfaceDisabled: mixColors(secondaryText, surface, 0.7),
    outline,
    outlineVariant: outline,
    inverseSurface: text,
    inverseOnSurface: surface,
    inversePrimary: surface,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: SCRIM_COLOR,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

export function createNavigationTheme(colors: Colors): Theme {
  const { background, surface, text, outline, danger } = colors;
  return {
    ...(colors.isDark ? DarkTheme : DefaultTheme),
    colors: { primary: text, background, card: surface, text, border: outline, notification: danger },
  };
}

export function ThemeProvider({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}): ReactElement {
  const systemScheme = useColorScheme();
  const colors =
    (preference === 'system' ? systemScheme : preference) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const paperTheme = useMemo(
    () => ({ ...(colors.isDark ? MD3DarkTheme : MD3LightTheme), colors: createPaperColors(colors) }),
    [colors],
  );
  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** `color` mixed into the surface. Text on a tint uses the text colour. */
export function useTint(color: string, ratio: number = TINT.chip): string {
  return mixColors(color, useColors().surface, ratio);
}
