import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import type { ThemePreference } from '@/domain/settings/settings';
import type { Platform } from '@/platform/platform';
import { layout } from '@/ui/layout';
import { ReducedMotionProvider } from '@/ui/reduced-motion';
import { ThemeProvider, useColors } from '@/ui/theme';

function Background({ children }: { children: ReactNode }): ReactElement {
  const { background, isDark } = useColors();
  return (
    <View style={[layout.fill, { backgroundColor: background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

interface AppFrameProps {
  platform: Platform;
  theme: ThemePreference;
  children: ReactNode;
}

/** The themed root of whatever replaces the splash screen. */
export function AppFrame({ platform, theme, children }: AppFrameProps): ReactElement {
  useEffect(() => platform.lifecycle.hideSplashScreen(), [platform]);
  return (
    <ReducedMotionProvider>
      <ThemeProvider preference={theme}>
        <Background>{children}</Background>
      </ThemeProvider>
    </ReducedMotionProvider>
  );
}
