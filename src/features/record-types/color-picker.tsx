import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { MIN_TARGET_SIZE, RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

type ColorName = keyof typeof TYPE_PALETTE;

const COLOR_LABELS: Record<ColorName, MessageDescriptor> = {
  red: msg`Red`,
  orange: msg({ message: 'Orange', context: 'colour' }),
  amber: msg({ message: 'Amber', context: 'colour' }),
  lime: msg({ message: 'Lime', context: 'colour' }),
  green: msg`Green`,
  teal: msg`Teal`,
  cyan: msg`Cyan`,
  blue: msg`Blue`,
  violet: msg`Violet`,
  magenta: msg`Magenta`,
  pink: msg`Pink`,
  slate: msg`Grey`,
};

export function ColorPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactElement {
  const { t } = useLingui();
  const { surface } = useColors();
  return (
    <View role="radiogroup" aria-label={t`Colour`} style={pickerStyles.grid}>
      {(Object.keys(TYPE_PALETTE) as ColorName[]).map((name) => {
        const color = TYPE_PALETTE[name];
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(COLOR_LABELS[name])}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={pickerStyles.cell}
          >
            <View style={[layout.center, styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="check-bold" size={20} color={surface} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A grid of six columns. */
export const pickerStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '16.66%',
    height: MIN_TARGET_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});

const styles = StyleSheet.create({ swatch: { width: 36, height: 36, borderRadius: RADIUS.round } });
