import { useState } from 'react';

/** The selected index of a chart, and a function that toggles an index. A change of `data` clears the selection. */
export function useSelection(data: unknown): [number | null, (index: number) => void] {
  const [selection, setSelection] = useState<{ data: unknown; index: number } | null>(null);
  const selectedIndex = selection && selection.data === data ? selection.index : null;
  return [selectedIndex, (index) => setSelection(index === selectedIndex ? null : { data, index })];
}

/** A touch at the edge of a chart converts to a position just outside its `count` bands. */
export function clampIndex(position: number, count: number): number {
  return Math.min(Math.max(position, 0), count - 1);
}
