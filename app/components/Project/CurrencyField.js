import { CURRENCIES } from '../../../core/money/currencies';
import { t } from '../../utils/i18n';
import { Picker } from '../ui/Picker';

const COMMON = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD'];
const rank = ({ code }) => (COMMON.includes(code) ? COMMON.indexOf(code) : COMMON.length);
const OPTIONS = [...CURRENCIES]
  .sort((a, b) => rank(a) - rank(b) || (a.code < b.code ? -1 : 1))
  .map(({ code, name }) => ({ value: code, title: code, detail: name }));

export const CurrencyField = (props) => (
  <Picker label={t('project.field.currency')} options={OPTIONS} {...props} />
);
