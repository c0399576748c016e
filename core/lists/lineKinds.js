import { withoutEmphasis } from './markup.js';

const TOTAL_WORDS =
  'totals?|sub-? ?totals?|sum|altogether|all in|overall|gesamt(?:summe|kosten)?|(?:zwischen)?summe|insgesamt|sous-total|totale|totaal|suma|summa|razem|итого|合計|小計|总计';
const TOTAL_LEADS = 'grand|final|running|estimated|est\\.?|approx\\.?|my|the|in|rough';
const TOTAL_TAILS =
  'costs?|price|spent|spend|paid|so far|amount|estimated?|actual|overall|general|with tax|incl\\S* .*|(?:for|of) .*|\\(.*\\)';
const TOTAL = RegExp(
  `^(?:(?:${TOTAL_LEADS}) )*(?:${TOTAL_WORDS})(?: (?:${TOTAL_TAILS}))*$|^(?:final cost|spent|spent so far)$`,
  'i'
);
const NAMED_TOTAL = /^((?:[^\s\d,]+ ){1,3})(?:sub)?total(?: cost)?$/i;
const BUDGET = /^(?:(?:total|my|max|max\.|overall) )?budget$/i;
const OTHER_FIGURE =
  /^(?:remaining(?: budget)?|(?:budget |still )?(?:left(?: over)?|remaining)(?: to (?:spend|buy|pay))?|balance|difference|(?:over|under) budget|average|(?:total )?(?:time|hours)(?: (?:spent|taken|worked))?)$/i;
const REMARK =
  /^(?:(?:deadline|character|series|convention|event|edit|tl;?dr|notes?|source): ?\S|page \d+(?: of \d+)?$|(?:generated|exported|printed|last updated)(?::| on| by| at| from| \d))/i;

const COLUMN_NAMES = /^(?:item|task|name|material)(?:$|[ \-–:|/]{1,5}(?:cost|price)$)/i;

const labelOf = (text) =>
  withoutEmphasis(text)
    .replace(/\s+/g, ' ')
    .replace(/[\s:：.!]+$/, '');

/** 'total', 'budget' or 'aside' for a row that speaks about the plan instead of being a task. */
export function kindOfLabel(text) {
  if (text.length > 80) return null;
  const label = labelOf(text);
  if (BUDGET.test(label)) return 'budget';
  if (OTHER_FIGURE.test(label)) return 'aside';
  return TOTAL.test(label) || NAMED_TOTAL.test(label) ? 'total' : null;
}

/** "Wig total" → "Wig". Null for "Grand total" and the like, which name nothing. */
export const nameOfTotal = (text) =>
  TOTAL.test(text) ? null : (NAMED_TOTAL.exec(text)?.[1].trim() ?? null);

/** "Time: 40 hours" and "Edit: typo" speak about the plan too. */
export function isRemark(text) {
  const [lead, rest] = text.slice(0, 200).split(/:| - /);
  return COLUMN_NAMES.test(text) || REMARK.test(text) || Boolean(rest?.trim() && kindOfLabel(lead));
}

const DECORATED = /^(?:#{1,6} |={2,}|-{2,} ?(?=\p{L})|[【<]|\[(?![ xX✓✔]?\])(?=[^\]]*\]$))/u;
const BOLD = /^(?:\*\*[^*]+\*\*|__[^_]+__)[\s:]*$/;

export const isRule = (line) => /^(?:[-=_*~#—─━+.•]\s*){3,}$|^```\w*$|^[-*•]$/.test(line);
export const isMarkedHeading = (line) => DECORATED.test(line) || BOLD.test(line);
export const isShouted = (text) => /\p{Lu}{3}/u.test(text) && !/[\p{Ll}\d]/u.test(text);
export const headingText = (text) =>
  labelOf(text.slice(0, 300).replace(/^[#=\-[【<\s]+/, '')).replace(/[#=\-\]】>\s:]+$/, '');

const PLAN_WORDS =
  'cosplay|costume|build|costs?|prices?|breakdown|budget|expenses|spending|shopping|check ?list|list|to-? ?do|plan|tracker|tasks?|items?|materials|supplies|kosten(?:aufstellung)?|liste';
const NAMES_A_PLAN =
  /\b(?:cosplay|costume|breakdown|budget|expenses|costs|check ?list|list|to-? ?do|tracker|plan)$/i;
const PLAN_TAIL = RegExp(`(?:(?:^|[\\s\\-–—:|]+)(?:${PLAN_WORDS}))+$`, 'i');

export const namesAPlan = (text) => NAMES_A_PLAN.test(headingText(text));

/** "Moon Archer cosplay costs" → "Moon Archer". Nothing is left of "Cost breakdown". */
export const withoutPlanWords = (text) =>
  text
    .slice(0, 200)
    .replace(PLAN_TAIL, '')
    .replace(/^my(?: |$)/i, '');
