import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './theme';
import { RADIUS } from './tokens';

/** A horizontal bar filled to `ratio` (0 to 1). It is decorative: text beside it gives the figure. */
export function Meter({ ratio, color }: { ratio: number; color?: string }): ReactElement {
  const { outline, text } = useColors();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: outline }]}>
      {ratio > 0 && (
        <View
          style={[styles.fill, { width: `${Math.min(ratio, 1) * 100}%`, backgroundColor: color ?? text }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.round },
  fill: { height: 8, minWidth: 8, borderRadius: RADIUS.round },
});
