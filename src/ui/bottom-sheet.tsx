import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  PanResponder,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { useAnimationDuration } from './reduced-motion';
import { useColors } from './theme';
import { RADIUS, SCRIM_COLOR, SPACING } from './tokens';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 0.8;

export interface BottomSheetProps {
  /** Dragging the header down dismisses the sheet. */
  header: ReactNode;
  /** Called once the sheet has slid away. The caller then unmounts it. */
  onDismiss: () => void;
  /** By default the sheet fits its content. `full` suits a list that is filtered while typing. */
  height?: 'tall' | 'full';
  children: ReactNode;
}

/** A sheet over a scrim. It fills its parent. */
export function BottomSheet({
  header,
  onDismiss,
  height: heightMode,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const duration = useAnimationDuration(240);
  const [offset] = useState(() => new Animated.Value(duration > 0 ? height : 0));

  const slideTo = useCallback(
    (toValue: number, onFinish?: () => void) =>
      Animated.timing(offset, {
        toValue,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(({ finished }) => finished && onFinish?.()),
    [offset, duration],
  );
  const dismiss = useCallback(() => slideTo(height, onDismiss), [slideTo, height, onDismiss]);
  useEffect(() => slideTo(0), [slideTo]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) => dy > 6 && dy > Math.abs(dx),
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy, vy }) =>
          dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY ? dismiss() : slideTo(0),
        onPanResponderTerminate: () => slideTo(0),
      }),
    [offset, dismiss, slideTo],
  );

  return (
    <View aria-modal role="dialog" onAccessibilityEscape={dismiss} style={StyleSheet.absoluteFill}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          { opacity: offset.interpolate({ inputRange: [0, height], outputRange: [1, 0] }) },
        ]}
      >
        <Pressable role="button" aria-label={t`Close`} onPress={dismiss} style={layout.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            heightMode && styles[heightMode],
            {
              backgroundColor: colors.surface,
              paddingBottom: insets.bottom,
              transform: [{ translateY: offset }],
            },
          ]}
        >
          <View {...panResponder.panHandlers} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
            {header}
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM_COLOR },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  tall: { height: 700 },
  full: { flexGrow: 1, flexBasis: 0 },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    marginTop: SPACING.sm + 2,
    marginBottom: SPACING.md,
  },
});
