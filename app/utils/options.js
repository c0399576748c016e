import { t } from './i18n';

/** Chips or tabs for `values`, titled by the texts under `prefix`. */
export const optionsFor = (prefix, values) =>
  values.map((value) => ({ value, title: t(`${prefix}.${value}`) }));
