import { toMils } from '../money/mils.js';
import {
  isMarkedHeading,
  isRemark,
  isShouted,
  kindOfLabel,
  nameOfTotal,
  namesAPlan,
} from './lineKinds.js';

// What a line is, judged by its own words and by the lines around it.

const isTaskLike = (entry) => Boolean(entry) && !entry.label;
const hasOwnFacts = (entry) => entry.isPriced || entry.hasBox || entry.task.link;

const CHATTER = /^(?:hi|hey|hello|here|thanks|thank you|hope|this is|i)\b/i;
const SUMMING_UP =
  /^(?:all in|in total|overall|altogether)\b|^(?:i|we)\b.*\b(?:total|altogether)\b/i;

function kindOfProse({ text, isItem, isPriced }) {
  const words = text.split(' ').length;
  if (isItem || words < 4) return null;
  if (isPriced) return SUMMING_UP.test(text) ? 'total' : null;
  return words >= 16 || CHATTER.test(text) ? 'aside' : null;
}

/** The lines that hang under this one: indented further, or bulleted when it is not. */
function childrenOf(entries, index) {
  const parent = entries[index];
  const children = [];
  for (let at = index + 1; isTaskLike(entries[at]); at += 1) {
    const { indent, isItem, isMarked } = entries[at];
    const hangs = parent.isMarked || indent > parent.indent || (isItem && !parent.isItem);
    if (!hangs || isMarked) break;
    children.push(entries[at]);
  }
  return children;
}

// "Wig: $24" above its parts is their subtotal, and must not be counted twice.
function isPricedHeading(entry, children) {
  const sum = children.reduce((mils, { task }) => mils + toMils(task.cost), 0);
  return sum > 0 && (entry.isMarked || sum === toMils(entry.task.cost));
}

function isHeading(entries, index, style) {
  const [entry, next] = [entries[index], entries[index + 1]];
  if (entry.isPriced) return isPricedHeading(entry, childrenOf(entries, index));
  if (entry.isMarked || /[:：]$/.test(entry.text)) return !entry.hasBox;
  if (!next || hasOwnFacts(entry)) return false;
  if (index === 0 && !entry.isItem && (namesAPlan(entry.text) || next.label === 'budget'))
    return true;
  if (next.label) return false;
  if (next.indent > entry.indent) return true;
  if (entry.isItem) return false;
  if (next.isItem) return entry.opensBlock || !style.mixesBullets;
  if (isShouted(entry.text) && !isShouted(next.task.title)) return true;
  if (index === 0 && next.opensBlock && style.priced) return true;
  if (entry.opensBlock && next.opensBlock) return next.isPriced && style.hasBlocks;
  return style.titledBlocks && entry.opensBlock && !next.opensBlock;
}

function styleOf(entries) {
  const openers = entries.filter((entry, at) => entry.opensBlock && entries[at + 1]?.isPriced);
  const titled = openers.filter((entry) => !entry.isPriced);
  const plain = (entry) => entry && !entry.isItem && !entry.label && !entry.isMarked;
  return {
    priced: entries.filter((entry) => entry.isPriced).length * 2 >= entries.length,
    hasBlocks: entries.some((entry) => entry.isPriced && !entry.opensBlock),
    titledBlocks: titled.length >= 2 && titled.length * 2 > openers.length,
    mixesBullets: entries.some((entry, at) => at > 1 && plain(entry) && plain(entries[at - 1])),
  };
}

function labelOf({ task, text, isPriced, hasBox }) {
  if (hasBox) return null;
  if (isPriced) return task.title ? kindOfLabel(task.title) : 'total';
  return isRemark(text) ? 'aside' : null;
}

/** "Paint total: $20" sums up only if it has a section or fits the lines above. Else it is a cost. */
function keepLoneTotals(entries) {
  let [heading, sum, all] = ['', 0, 0];
  for (const entry of entries) {
    const name = entry.kind === 'total' && nameOfTotal(entry.task.title);
    const isOfSection = name && sum > 0 && heading.toLowerCase().includes(name.toLowerCase());
    if (name && !isOfSection && ![sum, all].includes(toMils(entry.task.cost))) {
      entry.kind = 'task';
      entry.task.title = name;
    }
    if (entry.kind === 'task')
      [sum, all] = [sum, all].map((mils) => mils + toMils(entry.task.cost));
    if (entry.kind === 'heading') [heading, sum] = [entry.text, 0];
    if (entry.kind === 'total') sum = 0;
  }
}

/** Sets `kind` on each entry. */
export function markKinds(entries) {
  for (const entry of entries) {
    entry.label = labelOf(entry) ?? kindOfProse(entry);
    entry.isMarked = entry.underlined || isMarkedHeading(entry.source);
  }
  const style = styleOf(entries);
  entries.forEach((entry, index) => {
    entry.kind = entry.label ?? (isHeading(entries, index, style) ? 'heading' : 'task');
    // A heading that is known only by what hangs under it ends where that does.
    const isByShape =
      entry.kind === 'heading' && !entry.isMarked && (entry.isPriced || entry.isItem);
    entry.reach = (isByShape && childrenOf(entries, index).length) || Infinity;
  });
  keepLoneTotals(entries);
}
