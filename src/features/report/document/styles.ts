import { PAGE_MARGIN_POINTS } from '@/services/report/report-file';
import { LIGHT_COLORS } from '@/ui/tokens';

import { SHAPE_STYLES } from './markers';

const { text, secondaryText, outline, background } = LIGHT_COLORS;

export const REPORT_STYLES = `
@page {
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 10px system-ui, sans-serif; color: ${secondaryText}; }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { padding: 0 1px; font: 12px/1.4 -apple-system, Roboto, sans-serif; color: ${text}; overflow-wrap: anywhere; }
b, h3, dd, .value { font-weight: 600; }
h1 { font-size: 26px; line-height: 1.25; }
h2 { font-size: 18px; padding: 22px 0 8px; }
h3 { font-size: 15px; }
header { padding-bottom: 6px; }
header p { display: flex; justify-content: space-between; gap: 16px; margin-bottom: 4px; }
.secondary, dt, .weekdays, .card figcaption { color: ${secondaryText}; }
.unbroken, .row, .card, .entry-date, .entry { break-inside: avoid; }

.row { display: grid; gap: 28px; }
.columns-2 { grid-template-columns: repeat(2, 1fr); }
.columns-3 { grid-template-columns: repeat(3, 1fr); gap: 14px; padding-bottom: 14px; }

.shape { display: inline-block; width: 0.72em; height: 0.72em; }
.emoji { font-style: normal; font-size: 0.9em; line-height: 1; }
.type-name i { margin-inline-end: 0.45em; }
.type-name .shape { margin-inline: 0.2em 0.65em; }
${SHAPE_STYLES}

.card { margin-top: 12px; padding: 12px 16px 14px; border: 1px solid ${outline}; border-radius: 14px; }
dl { display: flex; flex-wrap: wrap; gap: 6px 30px; margin-top: 8px; }
dt, .card figcaption { font-size: 10.5px; }
dd { font-size: 17px; }
.card figure { margin-top: 12px; }
svg { display: block; width: 100%; height: auto; direction: ltr; overflow: visible; }
svg text { unicode-bidi: plaintext; }

.legend { display: flex; flex-wrap: wrap; gap: 2px 16px; margin-bottom: 12px; }
.card .legend { margin: 4px 0 0; }
.month { padding-bottom: 18px; }
.month h3 { font-size: 13px; margin-bottom: 4px; }
.weekdays, .week { display: grid; grid-template-columns: repeat(7, 1fr); text-align: center; }
.weekdays { font-size: 9px; padding-bottom: 3px; white-space: nowrap; }
.week { margin-bottom: 2px; }
.cell { margin: 0 1px; border-radius: 6px; background: ${background}; }
.day { min-height: 33px; padding: 2px 3px 3px; font-size: 10px; font-weight: 600; }
.columns-1 .day { min-height: 48px; }
.day.outside { color: ${secondaryText}; font-weight: 400; }
.marks { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 2px; }
.mark { display: flex; align-items: center; gap: 1px; height: 12px; font-size: 7.5px; white-space: nowrap; }
.mark i { font-size: 10px; }
.bar { margin-bottom: 3px; padding: 0 5px; font-size: 8.5px; line-height: 12px; text-align: start; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
.bar.starts { border-start-start-radius: 6px; border-end-start-radius: 6px; margin-inline-start: 2px; }
.bar.ends { border-start-end-radius: 6px; border-end-end-radius: 6px; margin-inline-end: 2px; }

.entry-date { display: grid; grid-template-columns: 124px 1fr; gap: 8px; padding: 3px 0; border-top: 1px solid ${outline}; font-size: 11px; }
.entry-date > b, .entry { padding: 1.5px 0; }
.entry { display: grid; grid-template-columns: 58px 190px 1fr; gap: 8px; }
.value { display: inline-block; margin-inline-start: 4px; }
.memo { white-space: pre-wrap; }
.long-memo { grid-column: 1 / -1; margin-top: -4px; }

.frame { display: flex; align-items: center; justify-content: center; height: 200px; margin-bottom: 4px; border-radius: 10px; overflow: hidden; background: ${background}; color: ${secondaryText}; }
.frame img { width: 100%; height: 100%; object-fit: contain; }
`;
