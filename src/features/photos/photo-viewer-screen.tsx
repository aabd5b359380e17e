import { useLingui } from '@lingui/react/macro';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '@/features/shared/routes';
import { IconButton } from '@/ui/button';
import { layout } from '@/ui/layout';
import { ThemeProvider } from '@/ui/theme';
import { DARK_COLORS, RADIUS, SPACING } from '@/ui/tokens';

import { StoredPhoto } from './stored-photo';
import { ZoomableView } from './zoomable-view';

export function PhotoViewerScreen({ route, navigation }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider preference="dark">
      <View onAccessibilityEscape={navigation.goBack} style={[layout.fill, styles.screen]}>
        <StatusBar style="light" />
        <ZoomableView onDismiss={navigation.goBack}>
          <StoredPhoto
            isFullResolution
            photoPath={route.params.photoPath}
            contentFit="contain"
            style={[layout.fill, styles.screen]}
          />
        </ZoomableView>
        <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
          <IconButton icon="close" label={t`Close`} onPress={navigation.goBack} />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: '#000000' },
  closeButton: {
    position: 'absolute',
    start: SPACING.lg,
    borderRadius: RADIUS.round,
    backgroundColor: DARK_COLORS.surface,
  },
});
