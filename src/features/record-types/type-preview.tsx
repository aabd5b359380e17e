import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDateParts } from '@/domain/dates/local-date';
import type { RecordTypeDraft } from '@/domain/record-types/record-type-draft';
import { useToday } from '@/features/shared/app-state';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { TypeChip } from '@/ui/type-chip';
import { TypeMarker } from '@/ui/type-marker';

/** The draft as a calendar cell and as a chip. */
export function TypePreview({ draft }: { draft: RecordTypeDraft }): ReactElement {
  const { t } = useLingui();
  const { surface } = useColors();
  const { day } = getDateParts(useToday());
  const recordType = {
    ...draft,
    name: draft.name.trim() || t`New type`,
    markerKind: draft.emoji ? draft.markerKind : 'color',
  } as const;
  return (
    <View aria-hidden testID="type-preview" style={[layout.row, styles.preview]}>
      <View style={[styles.cell, { backgroundColor: surface }]}>
        <Text variant="label" allowFontScaling={false}>
          {day}
        </Text>
        <TypeMarker marker={recordType} size={15} />
      </View>
      <View style={layout.shrink}>
        <TypeChip
          recordType={recordType}
          isFilled
          detail={draft.kind === 'number' ? draft.unit.trim() : '×1'}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  cell: {
    width: 52,
    height: 60,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.cell,
  },
});
