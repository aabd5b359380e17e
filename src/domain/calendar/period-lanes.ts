/** Both columns are inclusive, from 0 to 6. */
export interface ColumnSpan {
  startColumn: number;
  endColumn: number;
}

export function coversColumn(span: ColumnSpan, column: number): boolean {
  return span.startColumn <= column && column <= span.endColumn;
}

/** Gives each span, in order, the lowest lane that is free in all of its columns. */
export function assignPeriodLanes<Span extends ColumnSpan>(
  spans: readonly Span[],
): (Span & { laneIndex: number })[] {
  const lanes: ColumnSpan[][] = [];
  return spans.map((span) => {
    const overlapsSpan = (other: ColumnSpan): boolean =>
      other.startColumn <= span.endColumn && span.startColumn <= other.endColumn;
    const freeIndex = lanes.findIndex((lane) => !lane.some(overlapsSpan));
    const laneIndex = freeIndex === -1 ? lanes.length : freeIndex;
    (lanes[laneIndex] ??= []).push(span);
    return { ...span, laneIndex };
  });
}
