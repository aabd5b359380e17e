import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { BackupCounts } from '@/domain/backup/backup-manifest';
import { useFormat } from '@/i18n/localization-context';
import { Icon } from '@/ui/icon';
import { COMPACT_FONT_SCALE, Text, type TextProps } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

interface CountsTableProps {
  /** Undefined while loading. */
  counts: BackupCounts | undefined;
  /** Adds a column, for comparison with a backup's `counts`. */
  currentCounts?: BackupCounts;
}

/** The columns have fixed widths, so the text scales less. */
function Cell(props: TextProps): ReactElement {
  return (
    <View style={styles.cell}>
      <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...props} />
    </View>
  );
}

export function CountsTable({ counts, currentCounts }: CountsTableProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const rows = [
    { name: 'types', icon: 'shape-outline', title: t`Types` },
    { name: 'entries', icon: 'calendar-check-outline', title: t`Entries` },
    { name: 'images', icon: 'image-outline', title: t`Photos` },
  ] as const;

  return (
    <View>
      {currentCounts && (
        <View aria-hidden style={styles.header}>
          <Cell variant="caption" tone="secondaryText">
            {t({ message: 'Now', comment: 'Column heading: the data on this phone, beside "Backup"' })}
          </Cell>
          <Cell variant="caption" tone="secondaryText">
            {t({ message: 'Backup', context: 'narrow column' })}
          </Cell>
        </View>
      )}
      {rows.map(({ name, icon, title }, index) => {
        const count = counts ? format.number(counts[name]) : '';
        const currentCount = currentCounts && format.number(currentCounts[name]);
        const label = currentCount
          ? t`${title}: ${currentCount} now, ${count} in the backup`
          : `${title}: ${count}`;
        return (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <View accessible role="group" aria-label={label} style={styles.row}>
              <Icon name={icon} size={22} />
              <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
                {title}
              </Text>
              {currentCount && <Cell tone="secondaryText">{currentCount}</Cell>}
              <Cell variant="subheading">{count}</Cell>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'flex-end' },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginStart: SPACING.md },
  cell: { width: 90, alignItems: 'flex-end' },
});
