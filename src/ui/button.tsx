import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';
import { useColors } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'text' | 'destructive';
  /** A large button is a screen's main action. A compact one sits in a header, and its label scales less. */
  size?: 'large' | 'regular' | 'compact';
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const TONES = { primary: 'surface', secondary: 'text', text: 'text', destructive: 'danger' } as const;

/** Its label wraps, unlike that of Paper's Button, so long translations and large fonts stay whole. */
export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled,
  isLoading,
  accessibilityLabel,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const tone = TONES[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      style={[
        styles.button,
        size === 'large' && styles.large,
        variant === 'primary' && { backgroundColor: colors.text },
        variant === 'secondary' && {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          borderWidth: 1,
        },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} color={colors[tone]} />
      )}
      <Text
        variant={size === 'large' ? 'subheading' : 'label'}
        tone={tone}
        maxFontSizeMultiplier={size === 'compact' ? COMPACT_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  color?: string;
}

export function IconButton({ icon, label, color, ...props }: IconButtonProps): ReactElement {
  const { text } = useColors();
  return (
    <Touchable {...props} aria-label={label} style={styles.iconButton}>
      <Icon name={icon} color={color ?? text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  large: { minHeight: 50, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
