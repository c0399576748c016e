import { BareText } from './bare';

const VARIANTS = {
  display: 'font-heavy text-3xl',
  title: 'font-heavy text-2xl',
  heading: 'font-heavy text-xl',
  name: 'font-heavy text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  smallStrong: 'font-strong text-sm',
  small: 'font-regular text-sm',
  label: 'font-strong text-xs uppercase tracking-wider',
  tiny: 'font-strong text-xs',
};

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  'accent-ink': 'text-accent-ink',
  'on-accent': 'text-on-accent',
  danger: 'text-danger',
  warn: 'text-warn',
  good: 'text-good',
  page: 'text-page',
  paper: 'text-paper',
  black: 'text-black',
  buy: 'text-buy',
  craft: 'text-craft',
  sew: 'text-sew',
  wig: 'text-wig',
  makeup: 'text-makeup',
  prop: 'text-prop',
  other: 'text-other',
};

export function Text({ variant = 'body', tone = 'ink', className = '', ...props }) {
  return <BareText className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />;
}
