const { fixedColors, palettes } = require('../core/theme/palette.js');

// Only type is in rem, so a browser's text size scales what a phone's text size would.
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28];
const largeSteps = [32, 36, 40, 44, 48, 52, 56, 60, 64, 72, 80, 96];
const spacing = Object.fromEntries([...steps, ...largeSteps].map((n) => [n, `${n * 4}px`]));
const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';
// In a browser, `maxFontSizeMultiplier` works by setting --text-unit.
const scaled = (px) => (isWeb ? `calc(${px / 16} * var(--text-unit, 1rem))` : `${px / 16}rem`);
const type = (size, lineHeight) => [scaled(size), scaled(lineHeight)];
const themed = Object.keys(palettes.cream).map((name) => [name, `var(--${name})`]);

module.exports = {
  content: { relative: true, files: ['./Shell.js', './{components,navigation,screens}/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // React Native Web has its own reset, and Tailwind's would grey out placeholders.
  corePlugins: { preflight: false },
  // Otherwise every element declares fifty variables, which doubles the time to style a screen.
  experimental: { optimizeUniversalDefaults: isWeb },
  theme: {
    colors: { transparent: 'transparent', ...fixedColors, ...Object.fromEntries(themed) },
    spacing: { px: '1px', ...spacing },
    fontFamily: {
      regular: ['Poppins_400Regular'],
      strong: ['Poppins_600SemiBold'],
      heavy: ['Poppins_800ExtraBold'],
    },
    fontWeight: {},
    fontSize: {
      xs: type(11, 16),
      sm: type(13, 19),
      base: type(15, 22),
      input: type(16, 24),
      lg: type(17, 24),
      xl: type(18, 26),
      '2xl': type(24, 32),
      '3xl': type(30, 40),
    },
    borderRadius: {
      none: '0px',
      sm: '6px',
      badge: '10px',
      control: '14px',
      row: '18px',
      card: '24px',
      sheet: '28px',
      panel: '32px',
      full: '9999px',
    },
    extend: {
      maxWidth: { column: '560px' },
      borderWidth: { thick: '1.5px' },
      keyframes: {
        arrive: { from: { opacity: '0.4', transform: 'translateY(10px) scale(0.97)' } },
        rise: { from: { transform: 'translateY(48px)' } },
      },
      animation: {
        arrive: 'arrive 320ms cubic-bezier(0.3, 1.5, 0.6, 1)',
        rise: 'rise 220ms cubic-bezier(0.2, 0.9, 0.3, 1)',
      },
    },
  },
};
