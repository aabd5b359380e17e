import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValueInput } from '@/domain/entries/parse-entry-value';
import type { DateOrder, ImportOptions } from '@/domain/import/import-error';
import { useFormat, useLocalization } from '@/i18n/localization-context';
import { RowGroup } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { SPACING } from '@/ui/tokens';

import type { QuestionStep } from './use-import-flow';

interface AmbiguityQuestionProps {
  ambiguity: QuestionStep['ambiguity'];
  onAnswer: (answer: ImportOptions) => void;
}

interface Choice {
  title: string;
  subtitle: string;
  answer: ImportOptions;
}

/** Shows one cell of the file with each of its possible meanings. */
export function AmbiguityQuestion({ ambiguity, onAnswer }: AmbiguityQuestionProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { preferences } = useLocalization();
  const rowNumber = format.number(ambiguity.rowNumber);
  // The isolate keeps the cell's digits and separators in the file's order within right-to-left text.
  const cellText = `\u2066${ambiguity.text}\u2069`;

  const orderLabels: Record<DateOrder, string> = {
    'day-first': t`Day first`,
    'month-first': t`Month first`,
    'year-first': t`Year first`,
  };
  const listChoices = (): Choice[] => {
    if (ambiguity.code === 'ambiguous-date-order')
      return ambiguity.readings.map(({ dateOrder, date }) => ({
        title: date ? format.date(date, 'full') : t`The date can't be read`,
        subtitle: orderLabels[dateOrder],
        answer: { dateOrder },
      }));
    return ambiguity.readings.map(({ decimalSeparator, value }) => ({
      // Without grouping, the number is not ambiguous in the same way as the cell.
      title: formatValueInput(value, preferences.decimalSeparator),
      subtitle: decimalSeparator === '.' ? t`Decimal point` : t`Decimal comma`,
      answer: { decimalSeparator },
    }));
  };

  return (
    <EmptyState
      icon={ambiguity.code === 'ambiguous-date-order' ? 'calendar-question' : 'numeric'}
      title={t`What does ${cellText} in row ${rowNumber} mean?`}
      description={t`Your answer applies to the whole file.`}
    >
      <View style={styles.choices}>
        <RowGroup>
          {listChoices().map(({ answer, ...choice }) => (
            <ListRow key={choice.subtitle} {...choice} hasChevron onPress={() => onAnswer(answer)} />
          ))}
        </RowGroup>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ choices: { alignSelf: 'stretch', marginHorizontal: -SPACING.xl } });
