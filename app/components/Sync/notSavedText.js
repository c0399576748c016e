import { imageKeysOf } from '../../../core/records/kinds.js';
import { toMils } from '../../../core/money/mils.js';
import { navigationRef } from '../../navigation/navigationRef';
import { stash } from '../../store/stash';
import { longDay, money } from '../../utils/format';
import { t } from '../../utils/i18n';

export const openPaywall = (reason) => navigationRef.navigate('Paywall', { reason });

const nameOf = (kind, record) =>
  record.title ??
  record.character ??
  record.event?.name ??
  record.person?.displayName ??
  t(`sync.kinds.${kind}`);

export function titleOf(item) {
  if (item.reason === 'damaged') return t('sync.unreadable');
  return nameOf(item.kind, item.record ?? stash.get(item.kind, item.recordId) ?? {});
}

export const headlineOf = (item) => t(`sync.headlines.${item.reason}`, { name: titleOf(item) });

export function explanationOf({ reason, code, deleted, message, refusal }) {
  if (reason === 'replaced' && deleted) return t('sync.why.deletionReplaced');
  return refusal?.message ?? message ?? t(`sync.why.${code ?? reason}`);
}

function amount(value, record) {
  const currency = record.currency ?? stash.get('project', record.projectId)?.currency;
  return currency ? money(toMils(value), currency) : value;
}

const asTyped = (value) => value;
const yesOrNo = (value) => t(value ? 'sync.yes' : 'sync.no');
const FIELDS = {
  title: asTyped,
  character: asTyped,
  series: asTyped,
  status: (status) => t(`task.status.${status}`),
  type: (type) => t(`task.type.${type}`),
  cost: amount,
  budget: amount,
  currency: asTyped,
  dueDate: longDay,
  deadline: longDay,
  reminderMinutesBefore: (count) => t([`task.reminder.${count}`, 'task.reminder.other'], { count }),
  piece: asTyped,
  link: asTyped,
  notes: asTyped,
  note: asTyped,
  category: (category) => t(`references.categories.${category}`),
  archived: yesOrNo,
  going: yesOrNo,
};

function readable(kind, record) {
  const fields = Object.entries(FIELDS)
    .filter(([field]) => field in record)
    .map(([field, show]) => [
      field,
      (record[field] ?? '') === '' ? '' : show(record[field], record),
    ]);
  const count = imageKeysOf(kind, record).length;
  return Object.fromEntries([...fields, ['photos', count > 0 ? String(count) : '']]);
}

/** How a kept version differs from the record as it is now, or all of it if there is none. */
export function differencesOf({ kind, record }, current) {
  const now = current ? readable(kind, current) : {};
  return Object.entries(readable(kind, record))
    .filter(([field, kept]) => kept !== (now[field] ?? ''))
    .map(([field, kept]) => ({
      label: t(`sync.fields.${field}`),
      kept: kept || t('sync.blank'),
      now: current && (now[field] || t('sync.blank')),
    }));
}
