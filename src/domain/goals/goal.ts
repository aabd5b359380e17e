export interface Goal {
  typeId: string;
  comparison: 'at-least' | 'at-most';
  /** `count` is the number of entries; `total` is the sum of a number type's values. */
  metric: 'count' | 'total';
  target: number;
  interval: 'day' | 'week' | 'month';
}
