import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_MEMO_LENGTH } from '@/domain/entries/entry';
import { countGraphemes } from '@/domain/text/graphemes';
import { useFormat } from '@/i18n/localization-context';
import { TextField } from '@/ui/text-field';
import { SPACING } from '@/ui/tokens';

const MIN_LENGTH_WITH_COUNTER = 1800;

interface MemoFieldProps {
  memo: string;
  isTooLong: boolean;
  onChange: (memo: string) => void;
}

/** It has no `maxLength`, which counts code units and would cut pasted text or a joined emoji. */
export function MemoField({ memo, isTooLong, onChange }: MemoFieldProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const length = memo.length < MIN_LENGTH_WITH_COUNTER ? 0 : countGraphemes(memo.trim());
  const counter = `${format.number(length)} / ${format.number(MAX_MEMO_LENGTH)}`;
  return (
    <TextField
      multiline
      label={t`Memo`}
      placeholder={t`Anything worth remembering?`}
      value={memo}
      onChangeText={onChange}
      hint={length >= MIN_LENGTH_WITH_COUNTER ? counter : undefined}
      error={isTooLong ? `${t`This memo is too long.`} ${counter}` : null}
      contentStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 88,
    maxHeight: 220,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
