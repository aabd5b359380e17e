import { type ReactElement, useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import { createExcerpt } from '@/domain/search/create-excerpt';
import { useColors, useTint } from '@/ui/theme';
import { TINT } from '@/ui/tokens';

/** Inline text for an EntryRow, with the matches highlighted. */
export function MemoExcerpt({ memo, terms }: { memo: string; terms: readonly string[] }): ReactElement {
  const matchColors = { color: useColors().text, backgroundColor: useTint(TYPE_PALETTE.amber, TINT.bar) };
  const segments = useMemo(() => createExcerpt(memo, terms), [memo, terms]);
  return (
    <>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} style={[styles.match, matchColors]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ match: { fontWeight: '600' } });
