import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from './button';
import { layout } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

interface ConfirmDialogProps {
  title: string;
  description?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It is shown for as long as it is mounted. */
export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useLingui();
  const { surface } = useColors();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t`Close`}
        contentContainerStyle={[styles.dialog, { backgroundColor: surface }]}
      >
        <ScrollView role="alertdialog" contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="detail" tone="secondaryText">
              {description}
            </Text>
          )}
          <View style={[layout.wrap, styles.actions]}>
            <Button variant="text" label={cancelLabel ?? t`Cancel`} onPress={onCancel} />
            <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: SPACING.xl, maxHeight: '90%', borderRadius: RADIUS.sheet },
  content: { padding: SPACING.xl, paddingBottom: SPACING.lg, gap: SPACING.md },
  actions: { justifyContent: 'flex-end', marginEnd: -SPACING.sm },
});
