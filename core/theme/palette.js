// The app and the public profile page share these. Every text colour reaches 4.5:1 on page, card,
// soft and chip, and on its own tint.
const cream = {
  page: '#F8F4E8',
  card: '#FFFFFF',
  soft: '#FBF1DB',
  chip: '#EFE3C8',
  line: '#E5DCC7',
  control: '#94866A',
  ink: '#2A2A2A',
  quiet: '#635F58',
  accent: '#FF943A',
  'accent-ink': '#A34708',
  'on-accent': '#2A2A2A',
  danger: '#B82525',
  'danger-fill': '#D32F2F',
  'danger-soft': '#FDE4E2',
  warn: '#855400',
  'warn-soft': '#FDEDC4',
  good: '#1A6E4C',
  'good-soft': '#DFF2E6',
  scrim: '#2A1E0F80',
  buy: '#1F6FB8',
  craft: '#B4500A',
  sew: '#B8326E',
  wig: '#7546C2',
  makeup: '#C62F2F',
  prop: '#1E7A55',
  other: '#6A6A6A',
};

const dark = {
  page: '#1A1A1A',
  card: '#222222',
  soft: '#313131',
  chip: '#36332E',
  line: '#3B3935',
  control: '#8F897D',
  ink: '#F5F1E6',
  quiet: '#B5AFA3',
  accent: '#FF943A',
  'accent-ink': '#FFB066',
  'on-accent': '#2A2A2A',
  danger: '#FF8F8A',
  'danger-fill': '#F04A4A',
  'danger-soft': '#452423',
  warn: '#F2C462',
  'warn-soft': '#40341A',
  good: '#6FD3A2',
  'good-soft': '#1C3A2C',
  scrim: '#000000A6',
  buy: '#7BBAF2',
  craft: '#FFAB66',
  sew: '#F590BB',
  wig: '#BBA0F2',
  makeup: '#FF8F8A',
  prop: '#6FD3A2',
  other: '#B5B5B5',
};

export const palettes = { cream, dark };

/** The same in both themes. Text on them is `on-accent`, except on chocolate, where it is paper. */
export const gradients = {
  accent: ['#FFBF76', '#FF943A'],
  coral: ['#F29B9C', '#E98585'],
  blue: ['#8CC6F0', '#5CA6E8'],
  mint: ['#A5E0C0', '#6CC79A'],
  chocolate: ['#855E42', '#5E402B'],
  sunset: ['#FFBF76', '#FF943A', '#ED8688'],
};

/** For what must not follow the theme: QR codes, print, photo viewers. */
export const fixedColors = { paper: '#FFFFFF', black: '#000000' };
