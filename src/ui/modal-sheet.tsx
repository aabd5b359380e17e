import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { BottomSheet, type BottomSheetProps } from './bottom-sheet';
import { Text } from './text';
import { SPACING } from './tokens';

interface ModalSheetProps extends Omit<BottomSheetProps, 'header'> {
  /** A string, or a whole header row. */
  title: ReactNode;
}

/** A sheet above the current screen, shown for as long as it is mounted. */
export function ModalSheet({ title, ...props }: ModalSheetProps): ReactElement {
  const { onDismiss } = props;
  // The portal mounts its content after this effect, so a field in the sheet can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <BottomSheet
        {...props}
        header={
          typeof title === 'string' ? (
            <Text variant="heading" role="heading">
              {title}
            </Text>
          ) : (
            title
          )
        }
      />
    </Portal>
  );
}

/** The scrolling, padded body of a sheet. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg, gap: SPACING.md },
});
