import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Marker } from '@/domain/record-types/record-type';

import { useColors, useTint } from './theme';
import { RADIUS } from './tokens';

/** A type's dot or emoji. `size` is the emoji's font size; a dot is smaller. */
export function TypeMarker({ marker, size = 17 }: { marker: Marker; size?: number }): ReactElement {
  const { text } = useColors();
  if (marker.markerKind === 'emoji') {
    return (
      <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, color: text }}>
        {marker.emoji}
      </Text>
    );
  }
  const diameter = Math.round(size * 0.65);
  return (
    <View
      style={{ width: diameter, height: diameter, borderRadius: RADIUS.round, backgroundColor: marker.color }}
    />
  );
}

/** A tinted square, at the start of a row. */
export function IconTile({ color, children }: { color: string; children: ReactNode }): ReactElement {
  return <View style={[styles.tile, { backgroundColor: useTint(color) }]}>{children}</View>;
}

export function TypeIcon({ marker }: { marker: Marker }): ReactElement {
  return (
    <IconTile color={marker.color}>
      <TypeMarker marker={marker} size={20} />
    </IconTile>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.cell, alignItems: 'center', justifyContent: 'center' },
});
