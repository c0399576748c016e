// A record's `body` is the whole change as a device receives it. It is made once, when the record
// is written, so that a pull sends it and a device stores it without building it again.
import { crc32 } from 'node:zlib';
import { isIntact, seal, withoutSeals } from '../../core/records/seal.js';

export const LIVE = 'live';
export const DELETED = 'deleted';
/** A task whose project is deleted. It comes back if the project does. */
export const WITH_PROJECT = 'withProject';

/** `isChecked` says that the record has passed today's schema. */
export function writeBody({ kind, record, state, isChecked }) {
  const change = { kind, record };
  if (state !== LIVE) change.deleted = true;
  if (state === WITH_PROJECT) change.withProject = true;
  return isChecked ? seal(change, crc32) : JSON.stringify(change);
}

/** Takes off a seal that does not hold under today's schemas, so that a device can trust the rest. */
export const withoutFalseSeal = (body) => (isIntact(body, crc32) ? body : withoutSeals(body));

export const recordIn = (body) => JSON.parse(body).record;

export function readBody(body) {
  const { kind, record, deleted, withProject } = JSON.parse(body);
  const ifDeleted = withProject ? WITH_PROJECT : DELETED;
  const state = deleted ? ifDeleted : LIVE;
  return { kind, record, state, isChecked: isIntact(body, crc32) };
}
