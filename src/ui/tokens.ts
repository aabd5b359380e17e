export interface Colors {
  isDark: boolean;
  background: string;
  surface: string;
  /** Also the fill of a primary button. */
  text: string;
  secondaryText: string;
  outline: string;
  /** Holidays and destructive actions. */
  danger: string;
}

export const LIGHT_COLORS: Colors = {
  isDark: false,
  background: '#F6F5F2',
  surface: '#FFFFFF',
  text: '#1A1B1F',
  secondaryText: '#666870',
  outline: '#E7E5E0',
  danger: '#C4262E',
};

export const DARK_COLORS: Colors = {
  isDark: true,
  background: '#111215',
  surface: '#1D1E22',
  text: '#F2F2F4',
  secondaryText: '#A2A4AD',
  outline: '#2E3036',
  danger: '#FF8A8A',
};

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.45)';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { cell: 11, field: 14, card: 20, sheet: 28, round: 999 } as const;
export const FONT_SIZE = { title: 28, heading: 22, body: 17, label: 15, caption: 13 } as const;
export const MIN_TARGET_SIZE = 44;

/** The share of a type's colour that is mixed into the surface. */
export const TINT = { chip: 0.16, bar: 0.32 } as const;

/** Mixes `ratio` (0 to 1) of `color` into `baseColor`. Both are `#RRGGBB`. */
export function mixColors(color: string, baseColor: string, ratio: number): `#${string}` {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hex: string): number => parseInt(hex.slice(offset, offset + 2), 16);
    const mixed = Math.round(readChannel(color) * ratio + readChannel(baseColor) * (1 - ratio));
    return mixed.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
