import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

interface CardProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, style, children }: CardProps): ReactElement {
  const { surface } = useColors();
  return (
    <View style={[styles.card, { backgroundColor: surface }, style]}>
      {title !== undefined && (
        <Text variant="subheading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

interface RowGroupProps {
  /** Shown above the card. */
  title?: string;
  /** Shown below the card. */
  footnote?: string;
  children: ReactNode;
}

/** A card of ListRows with dividers between them. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const { surface } = useColors();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text variant="label" tone="secondaryText" role="heading" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <View style={[styles.rows, { backgroundColor: surface }]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as ReactElement).key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
    </View>
  );
}

/** A quiet sentence below a card. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" tone="secondaryText" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
  group: { gap: SPACING.sm },
  groupTitle: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  rows: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg },
  footnote: { paddingHorizontal: SPACING.lg },
});
