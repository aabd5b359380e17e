import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Illustration } from './illustration';
import { layout } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';

export interface Action {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  title: string;
  description?: string;
  action?: Action;
  /** Replaces the illustration, for an error, a refused permission or a finished task. */
  icon?: IconName;
  /** Shown below the action. */
  children?: ReactNode;
}

export function EmptyState({ title, description, action, icon, children }: EmptyStateProps): ReactElement {
  const { outline, text } = useColors();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.badge, layout.center, { backgroundColor: outline }]}>
          <Icon name={icon} size={32} color={text} />
        </View>
      ) : (
        <Illustration />
      )}
      <View style={styles.texts}>
        <Text variant="subheading" role="heading" style={layout.centerText}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="detail" tone="secondaryText" style={layout.centerText}>
            {description}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  badge: { width: 72, height: 72, borderRadius: RADIUS.round },
  texts: { gap: SPACING.sm, maxWidth: '100%' },
});
