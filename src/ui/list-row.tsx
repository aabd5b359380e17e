import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shown at the end, or on its own line when it does not fit there. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({ title, subtitle, value, icon, leading, isDestructive }: RowContentProps): ReactElement {
  const { danger } = useColors();
  return (
    <>
      {icon ? <Icon name={icon} size={22} color={isDestructive ? danger : undefined} /> : leading}
      <View style={layout.fill}>
        <View style={styles.titleLine}>
          <Text tone={isDestructive ? 'danger' : 'text'} style={layout.shrink}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="subheading" style={layout.shrink}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondaryText" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

function joinRowLabel({ title, value, subtitle }: RowContentProps): string {
  return [title, value, subtitle].filter(Boolean).join(', ');
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  disabled?: boolean;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, hasChevron, disabled, trailing, ...content }: ListRowProps): ReactElement {
  return (
    <View style={layout.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          aria-label={joinRowLabel(content)}
          style={[styles.row, layout.fill]}
        >
          <RowContent {...content} />
          {hasChevron && <Icon name="chevron-right" size={20} />}
        </Touchable>
      ) : (
        <View style={[styles.row, layout.fill]}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}

interface ToggleRowProps extends RowContentProps {
  control: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

function ToggleIndicator({
  control,
  isChecked,
}: Pick<ToggleRowProps, 'control' | 'isChecked'>): ReactElement | null {
  const { text, secondaryText, surface } = useColors();
  if (control === 'radio') return isChecked ? <Icon name="check" color={text} /> : null;
  if (control === 'checkbox')
    return (
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? text : secondaryText}
      />
    );
  return (
    <View
      style={[
        styles.track,
        isChecked
          ? { backgroundColor: text, borderColor: text, alignItems: 'flex-end' }
          : { borderColor: secondaryText },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: isChecked ? surface : secondaryText }]} />
    </View>
  );
}

/** The whole row is the control. */
export function ToggleRow({
  control,
  isChecked,
  onChange,
  disabled,
  ...content
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role={control}
      aria-checked={isChecked}
      aria-label={joinRowLabel(content)}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <RowContent {...content} />
      <ToggleIndicator control={control} isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: SPACING.sm + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  subtitle: { marginTop: 2 },
  track: { width: 48, padding: 3, borderWidth: 2, borderRadius: RADIUS.round },
  thumb: { width: 18, height: 18, borderRadius: RADIUS.round },
});
