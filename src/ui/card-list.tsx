import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

export function CardListTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" tone="secondaryText" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive rows join to look like a RowGroup. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactElement {
  const { surface } = useColors();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: surface },
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  item: { paddingHorizontal: SPACING.lg },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
