import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  fromMonthIndex,
  MAX_MONTH_INDEX,
  MIN_MONTH_INDEX,
  toMonthIndex,
  type YearMonth,
} from '@/domain/dates/year-month';
import { useFormat } from '@/i18n/localization-context';
import { layout } from '@/ui/layout';
import { ModalSheet, SheetBody } from '@/ui/modal-sheet';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { Stepper } from './stepper';

interface MonthPickerSheetProps {
  value: YearMonth;
  onSelect: (yearMonth: YearMonth) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
}

const getYearOfMonthIndex = (monthIndex: number): number => Math.floor(monthIndex / 12);

export function MonthPickerSheet({ value, onSelect, onDismiss }: MonthPickerSheetProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const colors = useColors();
  const [year, setYear] = useState(getYearOfMonthIndex(toMonthIndex(value)));
  const months = Array.from({ length: 12 }, (_, offset) => fromMonthIndex(year * 12 + offset));
  return (
    <ModalSheet title={t`Go to month`} onDismiss={onDismiss}>
      <SheetBody>
        <Stepper
          label={String(year)}
          previousLabel={t`Previous year`}
          nextLabel={t`Next year`}
          index={year}
          minIndex={getYearOfMonthIndex(MIN_MONTH_INDEX)}
          maxIndex={getYearOfMonthIndex(MAX_MONTH_INDEX)}
          onChange={setYear}
        />
        <View style={layout.wrap}>
          {months.map((yearMonth) => (
            <Touchable
              key={yearMonth}
              aria-label={format.month(yearMonth, 'longWithYear')}
              aria-selected={yearMonth === value}
              onPress={() => {
                onSelect(yearMonth);
                onDismiss();
              }}
              style={[
                styles.month,
                layout.center,
                { backgroundColor: yearMonth === value ? colors.text : colors.background },
              ]}
            >
              <Text
                variant="label"
                tone={yearMonth === value ? 'surface' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {format.month(yearMonth, 'short')}
              </Text>
            </Touchable>
          ))}
        </View>
      </SheetBody>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, flexBasis: '30%', minHeight: 52, padding: SPACING.xs, borderRadius: RADIUS.field },
});
