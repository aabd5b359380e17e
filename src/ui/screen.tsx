import { useLingui } from '@lingui/react/macro';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { layout } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { SPACING } from './tokens';

interface ScreenHeaderProps {
  title: string;
  /** `back` for a pushed screen and `close` for an editor. A tab's first screen has none. */
  backButton?: 'back' | 'close';
  /** Shown before the title, such as a type's marker. */
  titlePrefix?: ReactNode;
  actions?: ReactNode;
}

function BackButton({ kind }: { kind: 'back' | 'close' }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'arrow-left' : 'close'}
      label={kind === 'back' ? t`Back` : t`Cancel`}
      onPress={() => navigation.goBack()}
    />
  );
}

export function ScreenHeader({ title, backButton, titlePrefix, actions }: ScreenHeaderProps): ReactElement {
  return (
    <View style={[styles.header, backButton && styles.headerWithBackButton]}>
      {backButton && <BackButton kind={backButton} />}
      {titlePrefix}
      <Text variant={backButton ? 'heading' : 'title'} role="heading" numberOfLines={2} style={layout.fill}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

/** The background, safe areas and keyboard avoidance, for a screen with its own header or list. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { background } = useColors();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: background }]}>
      <View style={[layout.fill, { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenHeaderProps {
  /** Fixed between the header and the content, such as a failed save. */
  banner?: ReactNode;
  /** Fixed below the content, for the main action. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A header above a scrolling column of cards. */
export function Screen({ banner, footer, children, ...header }: ScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <ScreenHeader {...header} />
      {banner ? <View style={styles.banner}>{banner}</View> : null}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.screenContent, layout.stack]}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.lg,
  },
  headerWithBackButton: { paddingStart: SPACING.xs + 2 },
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
