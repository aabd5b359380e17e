// Draws the icons, splash images and widget picker previews in assets/. Run it with `node scripts/draw-images.mts`.
import { chromium } from '@playwright/test';
import which from 'which';

import { TYPE_PALETTE } from '../src/domain/record-types/record-type.ts';

const { green, blue, orange, violet, teal, pink, amber } = TYPE_PALETTE;
const INK = '#1A1B1F';
const WHITE = '#FFFFFF';
const GRAY = '#666870';
const LIGHT_GRAY = '#E7E5E0';

interface Image {
  width: number;
  height: number;
  /** Pixels per drawing unit. */
  scale: number;
  content: string;
}

function drawDot(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

/** A round-ended bar between the centres `startX` and `endX`. */
function drawBar([startX, endX]: [number, number], y: number, radius: number, color: string): string {
  return `<path d="M${startX} ${y}H${endX}" stroke="${color}" stroke-width="${radius * 2}" stroke-linecap="round"/>`;
}

function drawNumber(x: number, y: number, value: number, color: string): string {
  return `<text x="${x}" y="${y + 4.5}" fill="${color}" font-size="13" font-weight="500" text-anchor="middle">${value}</text>`;
}

/** The logo is drawn around the origin, inside a circle of radius 60. */
function drawLogoPage(color: string): string {
  return `<g fill="${color}"><rect x="-44" y="-40" width="88" height="88" rx="20"/>
    <rect x="-26" y="-50" width="10" height="20" rx="5"/><rect x="16" y="-50" width="10" height="20" rx="5"/></g>`;
}

function drawLogoMarks(emptyDayColor: string, markColor?: string): string {
  return [
    drawDot(-23, -19, 8, markColor ?? green),
    drawDot(0, -19, 8, markColor ?? blue),
    drawDot(23, -19, 3.5, emptyDayColor),
    drawDot(-23, 4, 3.5, emptyDayColor),
    drawBar([0, 23], 4, 8, markColor ?? violet),
    drawBar([-23, 0], 27, 8, markColor ?? orange),
    drawDot(23, 27, 3.5, emptyDayColor),
  ].join('');
}

const LOGO_ON_DARK = drawLogoPage(WHITE) + drawLogoMarks('#CFCDC7');
const LOGO_ON_LIGHT = drawLogoPage(INK) + drawLogoMarks(GRAY);
// Android tints this version and reads only its alpha channel, so the marks are holes.
const LOGO_SILHOUETTE = `<mask id="marks">${drawLogoPage('white')}${drawLogoMarks('black', 'black')}</mask>
  <g mask="url(#marks)">${drawLogoPage(WHITE)}</g>`;

function createLogoImage(logo: string, canvasSize: number, pixelSize: number): Image {
  const content = `<g transform="translate(${canvasSize / 2} ${canvasSize / 2})">${logo}</g>`;
  return { width: canvasSize, height: canvasSize, scale: pixelSize / canvasSize, content };
}

// The picker previews are not localized, so gray bars stand for words.
function createWidgetImage(height: number, shapes: string[]): Image {
  const card = `<rect width="320" height="${height}" rx="20" fill="${WHITE}"/>`;
  const title = drawBar([26, 84], 28, 6, INK) + drawBar([104, 132], 28, 6, LIGHT_GRAY);
  return { width: 320, height, scale: 3, content: card + title + shapes.join('') };
}

function createMonthPreview(): Image {
  const today = 21;
  const holiday = 18;
  const getX = (day: number): number => 31 + ((day + 1) % 7) * 43;
  const getY = (day: number): number => 66 + Math.floor((day + 1) / 7) * 50;
  const days = Array.from({ length: 31 }, (_, index) => index + 1).flatMap((day) => {
    const colors = [day % 4 !== 0 && green, day % 3 === 0 && blue, day % 5 === 1 && amber].filter(
      (color) => color !== false && day <= today,
    );
    return [
      day === today ? drawDot(getX(day), getY(day), 11, INK) : '',
      drawNumber(getX(day), getY(day), day, day === today ? WHITE : day === holiday ? '#C4262E' : INK),
      ...colors.map((color, index) =>
        drawDot(getX(day) + (index - (colors.length - 1) / 2) * 10, getY(day) + 18, 3.5, String(color)),
      ),
    ];
  });
  const drawPeriod = (startDay: number, endDay: number, color: string): string =>
    drawBar([getX(startDay) - 17, getX(endDay) + 17], getY(startDay) + 30, 2, color);
  return createWidgetImage(320, [
    ...days,
    drawPeriod(2, 5, violet),
    drawPeriod(13, 16, teal),
    drawPeriod(23, 26, pink),
  ]);
}

function createTodayPreview(): Image {
  const drawRow = (y: number, color: string, width: number): string =>
    drawDot(26, y, 5, color) +
    drawBar([46, 46 + width], y, 4, LIGHT_GRAY) +
    drawBar([62 + width, 80 + width], y, 4, GRAY);
  const drawChip = (x: number, color: string): string =>
    `<g opacity="0.16">${drawBar([x, x + 62], 134, 18, color)}</g>
    <path d="M${x - 3} 134h10m-5 -5v10" stroke="${INK}" stroke-width="1.6" stroke-linecap="round"/>
    ${drawBar([x + 20, x + 60], 134, 4, color)}`;
  return createWidgetImage(168, [
    drawRow(62, blue, 72),
    drawRow(90, green, 48),
    drawChip(36, green),
    drawChip(142, amber),
  ]);
}

const IMAGES: Record<string, Image> = {
  icon: createLogoImage(
    `<rect x="-72" y="-72" width="144" height="144" fill="${INK}"/>${LOGO_ON_DARK}`,
    144,
    1024,
  ),
  // A launcher mask keeps only the central 66/108 of an adaptive icon.
  'adaptive-icon': createLogoImage(LOGO_ON_DARK, 224, 1024),
  'monochrome-icon': createLogoImage(LOGO_SILHOUETTE, 224, 1024),
  'notification-icon': createLogoImage(LOGO_SILHOUETTE, 112, 96),
  'splash-light': createLogoImage(LOGO_ON_LIGHT, 160, 1024),
  'splash-dark': createLogoImage(LOGO_ON_DARK, 160, 1024),
  'month-widget-preview': createMonthPreview(),
  'today-widget-preview': createTodayPreview(),
};

const browser = await chromium.launch({ executablePath: await which('chromium') });
const page = await browser.newPage();
for (const [name, { width, height, scale, content }] of Object.entries(IMAGES)) {
  await page.setViewportSize({ width: Math.round(width * scale), height: Math.round(height * scale) });
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="0 0 ${width} ${height}" display="block" font-family="Roboto, sans-serif">${content}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
