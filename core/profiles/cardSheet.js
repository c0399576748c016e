import { palettes } from '../theme/palette.js';

// In millimetres. Each paper has its region's usual business card.
export const PAPERS = {
  a4: { width: 210, height: 297, card: { width: 85, height: 55 } },
  letter: { width: 215.9, height: 279.4, card: { width: 88.9, height: 50.8 } },
};
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE', 'CR', 'GT', 'PA', 'PR'];
const COLUMNS = 2;
const ROWS = 5;
const CUT_MARK = 5;

export const usualPaper = (region) => (LETTER_REGIONS.includes(region) ? 'letter' : 'a4');

const stepsFrom = (start, step, count) =>
  Array.from({ length: count }, (_, index) => start + index * step);

/** A page of ten cards with cutting lines. The card is a picture, so no typed text is in it. */
export function cardSheetHtml(pngBase64, { width, height, card }) {
  const xs = stepsFrom((width - COLUMNS * card.width) / 2, card.width, COLUMNS + 1);
  const ys = stepsFrom((height - ROWS * card.height) / 2, card.height, ROWS + 1);
  const [right, bottom] = [xs.at(-1) + CUT_MARK, ys.at(-1) + CUT_MARK];
  const cards = ys
    .slice(0, ROWS)
    .flatMap((y) => xs.slice(0, COLUMNS).map((x) => `<use href="#card" x="${x}" y="${y}"/>`));
  const cuts = [
    ...xs.map((x) => `M${x} ${ys[0] - CUT_MARK}V${bottom}`),
    ...ys.map((y) => `M${xs[0] - CUT_MARK} ${y}H${right}`),
  ];
  // The drawing stops short of the paper's foot, so that rounding cannot start a second page.
  return `<!doctype html>
<style>@page { size: ${width}mm ${height}mm; margin: 0 } body { margin: 0 } svg { display: block }</style>
<svg width="100%" viewBox="0 0 ${width} ${bottom}">
  <defs><image id="card" width="${card.width}" height="${card.height}" href="data:image/png;base64,${pngBase64}"/></defs>
  ${cards.join('')}
  <path d="${cuts.join('')}" stroke="${palettes.cream.control}" stroke-width="0.1" stroke-dasharray="1.5 1"/>
</svg>`;
}
