import type { Timestamp } from '@/domain/dates/local-time';

export const MAX_TYPE_NAME_LENGTH = 30;
export const MAX_UNIT_LENGTH = 10;

/** Each colour has a contrast of at least 3:1 against the light and the dark surface. */
export const TYPE_PALETTE = {
  red: '#E5484D',
  orange: '#E0670F',
  amber: '#B58500',
  lime: '#6B9A12',
  green: '#24A062',
  teal: '#0E9C95',
  cyan: '#1596C2',
  blue: '#3E7BFA',
  violet: '#8763F0',
  magenta: '#C24FD0',
  pink: '#E2528F',
  slate: '#77828F',
} as const;

export type RecordKind = 'count' | 'number';

export interface RecordType {
  id: string;
  name: string;
  kind: RecordKind;
  unit: string | null;
  markerKind: 'color' | 'emoji';
  /** An emoji type has a colour too, for its bars and charts. */
  color: string;
  emoji: string | null;
  sortOrder: number;
  /** An archived type has no chip and keeps its history. */
  archivedAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type Marker = Pick<RecordType, 'markerKind' | 'color' | 'emoji'>;

/** Two names with the same key are the same name. */
export function createTypeNameKey(name: string): string {
  // Upper case first, so that "ß" equals "SS" and the final sigma equals the medial one.
  return name.trim().normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().normalize('NFKC');
}

// Neighbours in this order have distant hues.
const COLOR_ASSIGNMENT_ORDER = [
  'green',
  'blue',
  'orange',
  'violet',
  'red',
  'teal',
  'amber',
  'pink',
  'cyan',
  'lime',
  'magenta',
  'slate',
] as const;

/** The palette colour that occurs least often in `usedColors`. */
export function selectNextColor(usedColors: readonly string[]): string {
  const countUses = (color: string): number => usedColors.filter((usedColor) => usedColor === color).length;
  return COLOR_ASSIGNMENT_ORDER.map((name): string => TYPE_PALETTE[name]).reduce((best, color) =>
    countUses(color) < countUses(best) ? color : best,
  );
}
