import { TYPE_PALETTE } from '@/domain/record-types/record-type';

import { DARK_COLORS, LIGHT_COLORS, mixColors, TINT } from './tokens';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foregrounds, backgrounds) {
  const ratios = foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05)),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  const typeColors = Object.values(TYPE_PALETTE);

  it('has a text contrast of 4.5 on the background and the surface', () => {
    expect(
      getLowestContrast(
        [colors.text, colors.secondaryText, colors.danger],
        [colors.background, colors.surface],
      ),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('has a text contrast of 4.5 on every bar tint', () => {
    expect(
      getLowestContrast(
        [colors.text],
        typeColors.map((color) => mixColors(color, colors.surface, TINT.bar)),
      ),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('has a mark contrast of 3 on the surface', () => {
    expect(getLowestContrast(typeColors, [colors.surface])).toBeGreaterThanOrEqual(3);
  });
});
