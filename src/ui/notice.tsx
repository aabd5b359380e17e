import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import type { Action } from './empty-state';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useColors, useTint } from './theme';
import { RADIUS, SPACING } from './tokens';

interface NoticeProps {
  title: string;
  description?: string;
  tone?: 'neutral' | 'error';
  icon?: IconName;
  action?: Action;
}

/** An inline banner. */
export function Notice({ title, description, tone = 'neutral', icon, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const accentColor = tone === 'error' ? colors.danger : colors.secondaryText;
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: useTint(accentColor) }]}>
      <Icon
        name={icon ?? (tone === 'error' ? 'alert-circle-outline' : 'information-outline')}
        size={20}
        color={accentColor}
      />
      <View style={[layout.fill, styles.content]}>
        <Text variant="label">{title}</Text>
        {description !== undefined && <Text variant="detail">{description}</Text>}
        {action && <Button variant="secondary" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { gap: SPACING.xs },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
