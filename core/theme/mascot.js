const INK = '#3A2420';
const stroke = (d, color, width) =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const openEye = (x, glance = 0) =>
  `<ellipse cx="${x}" cy="60" rx="4.6" ry="5.6" fill="${INK}"/><circle cx="${x + 1.4 + glance}" cy="57.6" r="1.9" fill="#FFFFFF"/>`;
const sparkle = (x, y, r) =>
  `<path d="M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z" fill="#FFB53A"/>`;

const FACES = {
  happy: openEye(47) + openEye(73) + stroke('M54.5 68q5.5 6 11 0', INK, 2.6),
  cheering:
    stroke('M42 62q5-8 10 0M68 62q5-8 10 0', INK, 3) +
    `<path d="M53 67h14a7 8 0 0 1-14 0Z" fill="${INK}"/><ellipse cx="60" cy="72.6" rx="3.6" ry="2.2" fill="#FF9FA3"/>` +
    sparkle(10, 26, 8) +
    sparkle(110, 12, 7) +
    sparkle(9, 92, 5),
  curious:
    openEye(47, 0.6) +
    openEye(73, 0.6) +
    stroke('M68 50q5-4 10-1', INK, 2.2) +
    `<ellipse cx="60" cy="71" rx="2.8" ry="3.2" fill="${INK}"/>`,
  determined:
    openEye(47) +
    stroke('M68 61q5-5 10 0', INK, 3) +
    stroke('M54 69q7 5 13-2', INK, 2.6) +
    sparkle(10, 30, 6),
};

const NEEDLE =
  stroke('M101 74 112 30', '#8E9BA8', 3.2) + stroke('M110.4 36.4l.9-3.6', '#FFFFFF', 1.1);
const LOOSE_THREAD =
  stroke('M88 72q10 4 16-10', '#E5696F', 3.4) + stroke('M32 72q-13 3-15-8t-9-5', '#E5696F', 3.4);
const SPOOL = `
<ellipse cx="60" cy="111" rx="38" ry="6" fill="#5E402B" opacity=".16"/>
<path d="M21 95v7a39 10 0 0 0 78 0v-7Z" fill="#C58F58"/>
<ellipse cx="60" cy="95" rx="39" ry="10" fill="#EBC28E"/>
<path d="M32 26q-5 33 0 66a28 7 0 0 0 56 0q5-33 0-66Z" fill="#F58F92"/>
<path d="M88 26q5 33 0 66q-1 3-8 5q6-36 0-71Z" fill="#E5696F" opacity=".55"/>
${stroke('M31.5 37q29 7 57-2M31 43q29 7 58-2M31.5 81q29 8 58-2M32 88q28 8 56.5-2', '#DE6269', 1.5)}
<path d="M21 17v7a39 9 0 0 0 78 0v-7Z" fill="#C58F58"/>
<ellipse cx="60" cy="17" rx="39" ry="8.5" fill="#EBC28E"/>
<ellipse cx="60" cy="17" rx="8" ry="2.8" fill="#855E42"/>
<ellipse cx="39" cy="69" rx="5" ry="3.2" fill="#FFC9C4"/>
<ellipse cx="81" cy="69" rx="5" ry="3.2" fill="#FFC9C4"/>`;

/** Bobbin, the thread spool, as SVG text: the one drawing behind the app, its icon and pages. */
export const mascotSvg = (mood = 'happy') =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">${NEEDLE}${LOOSE_THREAD}${SPOOL}${FACES[mood]}</svg>`;
