import { useLingui } from '@lingui/react/macro';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordTypes } from '@/features/shared/app-state';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { ModalSheet, SheetBody } from '@/ui/modal-sheet';
import { ScreenFooter } from '@/ui/screen';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TypeMultiSelect } from '@/ui/type-multi-select';

interface TypeFilterSheetProps {
  /** Empty when the calendar shows everything. */
  typeIds: readonly string[];
  onChange: (typeIds: string[]) => void;
  onDismiss: () => void;
}

export function TypeFilterSheet({ typeIds, onChange, onDismiss }: TypeFilterSheetProps): ReactElement {
  const { t } = useLingui();
  return (
    <ModalSheet title={t`Filter by type`} onDismiss={onDismiss}>
      <SheetBody>
        <TypeMultiSelect recordTypes={useRecordTypes()} selectedIds={typeIds} onChange={onChange} />
      </SheetBody>
      <ScreenFooter>
        <Button size="large" label={t`Done`} onPress={onDismiss} />
      </ScreenFooter>
    </ModalSheet>
  );
}

interface ActiveFilterBarProps {
  typeIds: readonly string[];
  onEdit: () => void;
  onClear: () => void;
}

export function ActiveFilterBar({ typeIds, onEdit, onClear }: ActiveFilterBarProps): ReactElement {
  const { t } = useLingui();
  const { outline, text } = useColors();
  const typeNames = useRecordTypes()
    .filter(({ id }) => typeIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
  return (
    <View style={[styles.bar, { backgroundColor: outline }]}>
      <Touchable onPress={onEdit} style={[layout.fill, layout.row, styles.summary]}>
        <Icon name="filter-variant" size={18} color={text} />
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={layout.fill}
        >{t`Only ${typeNames}`}</Text>
      </Touchable>
      <IconButton icon="close" label={t`Show all types`} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  summary: { minHeight: MIN_TARGET_SIZE, paddingStart: SPACING.lg },
});
