import { mascotSvg } from '../../core/theme/mascot';

const DUSK = { sky: ['#F2918F', '#FFA75C', '#FFDD9C'], moon: '#FFF3D6', halo: '#FFFFFF' };
const NIGHT = { sky: ['#211C3D', '#4A3168', '#7C4C86'], moon: '#FFE3AE', halo: '#FFD79B' };
const FLAG_COLORS = ['#FFF8EA', '#5CA6E8', '#E5696F', '#6CC79A', '#B79BEA'];

const fill = (d, color, opacity = 1) => `<path d="${d}" fill="${color}" opacity="${opacity}"/>`;
const line = (d, color, width, dashes) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"${dashes ? ` stroke-dasharray="${dashes}"` : ''}/>`;
const disc = (x, y, r, color, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${color}" opacity="${opacity}"/>`;
const box = (x, y, width, height, r, color) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${r}" fill="${color}"/>`;
const placed = (transform, ...parts) => `<g transform="${transform}">${parts.join('')}</g>`;
const twinkle = (x, y, r, color = '#FFF8EA') =>
  placed(`translate(${x} ${y}) scale(${r})`, fill('M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1Z', color));

// Flags hang along the curve y = 52 + 88u(1 - u) + 14u, for u from 0 to 1 across the picture.
const flag = (index) => {
  const u = (index + 0.5) / 9;
  const tilt = (Math.atan((102 - 176 * u) / 390) * 180) / Math.PI;
  return placed(
    `translate(${390 * u} ${52 + 88 * u * (1 - u) + 14 * u}) rotate(${tilt})`,
    fill('M-15 0H15L2 28q-2 3-4 0Z', FLAG_COLORS[index % FLAG_COLORS.length])
  );
};
const BUNTING =
  Array.from({ length: 9 }, (_, index) => flag(index)).join('') +
  line('M0 52Q195 103 390 66', '#FFF8EA', 2);

const STARS = [
  twinkle(52, 172, 13),
  twinkle(104, 136, 6),
  twinkle(28, 262, 7),
  twinkle(352, 142, 9),
  twinkle(374, 330, 6),
  disc(80, 226, 2.4, '#FFF8EA'),
  disc(22, 128, 2, '#FFF8EA'),
  disc(318, 122, 2, '#FFF8EA'),
  disc(376, 186, 2, '#FFF8EA'),
].join('');

const TABLE = [
  box(0, 452, 390, 68, 0, '#6E4B33'),
  box(0, 446, 390, 26, 0, '#9A6D49'),
  line('M0 447H390', '#B98A5E', 2),
].join('');

const COSTUME = placed(
  'translate(238 0)',
  `<ellipse cy="457" rx="44" ry="5" fill="#3A2420" opacity=".25"/>`,
  box(-4, 390, 8, 60, 3, '#5E402B'),
  fill('M-30 456q2-14 30-14t30 14Z', '#5E402B'),
  // Cape
  fill('M-34 226Q-72 290-92 384q20 12 44 4H48q24 8 44-4Q72 290 34 226Z', '#3F3A8C'),
  fill('M-30 240Q-62 300-80 384H80Q62 300 30 240Z', '#E5696F'),
  // Petticoat and skirt
  ...[-60, -40, -20, 0, 20, 40, 60].map((x) => disc(x, 403 - (x * x) / 300, 12.5, '#FFFFFF')),
  fill('M-21 298Q-58 330-72 386Q0 416 72 386Q58 330 21 298Z', '#5CA6E8'),
  fill('M12 300Q34 345 38 397Q56 393 72 386Q58 330 21 298Z', '#3F8AD1', 0.6),
  fill('M-8 300Q-20 345-26 399Q0 403 26 399Q20 345 8 300Z', '#EAF5FF'),
  line('M-64 376Q-46 384-29 387M29 387Q46 384 64 376', '#FFE08A', 2.4, '5 6'),
  twinkle(-42, 356, 7, '#FFE08A'),
  twinkle(43, 352, 5, '#FFE08A'),
  // Bodice
  box(-9, 196, 18, 30, 5, '#EBC28E'),
  fill('M-33 228Q0 212 33 228Q34 262 20 300H-20Q-34 262-33 228Z', '#FFFFFF'),
  fill('M-29 262Q-14 256 0 266Q14 256 29 262L20 302H-20Z', '#3F3A8C'),
  line('M-6 272 6 279-6 286 6 293M6 272-6 279 6 286-6 293', '#FFE08A', 1.6),
  box(-24, 296, 48, 9, 4.5, '#FFB53A'),
  // Capelet and bow
  fill('M0 226Q-8 214-14 216Q-44 220-50 254Q-18 258 0 226Z', '#524CAE'),
  fill('M0 226Q8 214 14 216Q44 220 50 254Q18 258 0 226Z', '#524CAE'),
  line('M-44 249Q-22 250-8 231M44 249Q22 250 8 231', '#FFE08A', 1.6, '3 4'),
  fill('M0 232-17 222q-5 10 0 21ZM0 232l17-10q5 10 0 21ZM0 232-10 256l7-2 3-8 3 8 7 2Z', '#E5696F'),
  disc(0, 232, 5, '#FFB53A'),
  // Hat
  placed(
    'rotate(-9 0 194)',
    `<ellipse cy="194" rx="58" ry="13" fill="#3F3A8C"/>`,
    fill('M-28 190Q-20 146 4 126q18-10 38 12-16-4-22 4 0 22 8 48-28 9-56 0Z', '#524CAE'),
    fill('M-25 177q25 8 50 0l3 13q-28 9-56 0Z', '#E5696F'),
    box(-7, 180, 14, 15, 4, '#FFB53A'),
    twinkle(44, 147, 8, '#FFB53A')
  )
);

const STAFF = placed(
  'translate(340 454) rotate(3)',
  box(-3.5, -196, 7, 198, 3.5, '#5E402B'),
  line('M-4-120l8-5M-4-111l8-5M-4-102l8-5', '#FFF8EA', 3),
  fill('M8-246a27 27 0 1 0 19 30 20 20 0 1 1-19-30Z', '#FFC53D'),
  disc(8, -225, 8, '#6CC79A'),
  disc(5.5, -228, 2.5, '#FFFFFF'),
  box(-7, -195, 14, 8, 4, '#FFC53D'),
  line('M4-186q16 10 8 26t8 26', '#FFF8EA', 3)
);

const NOTIONS = [
  // Pincushion
  line('M362 430l-7-16M370 428v-18M377 431l6-13', '#F1F4F7', 1.6),
  disc(355, 413, 3, '#5CA6E8'),
  disc(370, 409, 3, '#FFF8EA'),
  disc(383, 417, 3, '#6CC79A'),
  `<ellipse cx="368" cy="443" rx="19" ry="16" fill="#D9484F"/>`,
  line('M368 429q-11 14 0 29M368 429q11 14 0 29', '#B7343C', 1.4),
  // Tape measure
  line('M150 464q26-9 54 0t56 1 58 0', '#FFE08A', 8),
  line('M154 463q24-8 50 1t56 1 58 0', '#855E42', 1.4, '0.1 7'),
].join('');

const THREAD = line(
  'M148 356C176 300 96 306 108 262s70-20 44 10-22-50 34-38',
  '#E5696F',
  2.4,
  '7 8'
);
const MASCOT = placed(
  'translate(14 318) scale(1.24)',
  mascotSvg('cheering').replace(/<\/?svg[^>]*>/g, '')
);

/** The workroom on the night before a convention. The foot stays in view however it is cropped. */
export function welcomeScene(isDark, id) {
  // A browser finds a gradient by id across the page, and paints nothing if that copy is hidden.
  const skyId = `sky${id.replace(/\W/g, '')}`;
  const { sky, moon, halo } = isDark ? NIGHT : DUSK;
  const stops = sky.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 -80 390 600" preserveAspectRatio="xMidYMax slice">',
    `<defs><linearGradient id="${skyId}" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient></defs>`,
    box(0, -80, 390, 600, 0, `url(#${skyId})`),
    disc(238, 280, 190, halo, 0.09),
    disc(238, 280, 156, halo, 0.14),
    disc(238, 280, 124, moon),
    STARS,
    BUNTING,
    TABLE,
    STAFF,
    COSTUME,
    NOTIONS,
    THREAD,
    MASCOT,
    '</svg>',
  ].join('');
}
