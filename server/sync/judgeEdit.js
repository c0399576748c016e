import { min } from 'date-fns/min';
import { SEND_WHOLE } from '../../core/sync/partialEdits.js';
import { beats, sameContent, sameVersion, stampAfter, stampOf } from '../../core/sync/versions.js';
import { isDone, withStatus } from '../../core/tasks.js';
import { say } from './messages.js';
import { accessProblem, exceedsProjectLimit, refuse, stateProblem } from './permissions.js';
import { completeRecord } from './readEdit.js';
import { DELETED, LIVE, projectIdOf, versionOf, WITH_PROJECT } from './records.js';

// The app corrects its own stamps. This stops any other client from locking a record.
const MAX_STAMP_LEAD_MS = 24 * 60 * 60 * 1000;

const withFields = (edit, fields) => ({ ...edit, record: { ...edit.record, ...fields } });

function nextArrival(batch) {
  const projects = batch.all('project', batch.actorId);
  return 1 + projects.reduce((last, { record }) => Math.max(last, record.arrival), 0);
}

function withCompletedAt(batch, edit, stored) {
  const { record } = edit;
  if (isDone(record) ? !edit.omitsCompletedAt : record.completedAt === null) return edit;
  const editedAt = min([record.updatedAt, batch.now]);
  const { completedAt } = withStatus(stored?.record ?? {}, record.status, editedAt);
  return { ...withFields(edit, { completedAt }), amended: true };
}

function fillServerFields(batch, edit, stored) {
  const { record } = edit;
  record.createdAt ??= stored?.record.createdAt ?? record.updatedAt;
  if ('ownerId' in record) record.ownerId = batch.actorId;
  if (edit.kind === 'eventPlan')
    Object.assign(record, { eventId: record.id, userId: batch.actorId });
  if (edit.kind === 'project') {
    record.collaboratorIds = stored?.record.collaboratorIds ?? [];
    record.arrival = stored?.record.arrival ?? nextArrival(batch);
  }
  return edit.kind === 'task' && !edit.bare ? withCompletedAt(batch, edit, stored) : edit;
}

// The stamp comes from the edit alone, so a repeat of the edit gives this same version.
const asArchived = (edit) =>
  withFields(edit, { archived: true, updatedAt: stampAfter(edit.record.updatedAt, new Date(0)) });

const isRepeat = (edit, held) =>
  sameVersion(edit, held) || (edit.kind === 'project' && sameVersion(asArchived(edit), held));

/** Offers a replaced version back to its author, and to the person who replaced it. */
export function reportReplaced(batch, stored) {
  const notice = { type: 'replaced', kind: stored.kind, ...versionOf(stored) };
  for (const userId of [stored.editorId, batch.actorId]) batch.log.notice(userId, notice);
}

function replacesUnseen(batch, edit, stored) {
  // A partial edit is joined only to the version it was made on.
  if (!stored || edit.partial || edit.kind === 'achievement') return false;
  // A device's own stamps put its edits in order, even when it missed an answer.
  if (stored.deviceId === batch.deviceId && !edit.restamped) return false;
  // After a tie, a base with that stamp could be either version.
  const seen = Date.parse(edit.baseUpdatedAt) >= stampOf(stored) + stored.wonTie;
  return !seen && !sameContent(edit, versionOf(stored));
}

function store(batch, edit, stored, wonTie) {
  if (replacesUnseen(batch, edit, stored)) reportReplaced(batch, stored);
  const { key, kind, record, baseCursor } = edit;
  const project = kind === 'task' ? batch.project(record.projectId) : null;
  const undeleted = project && project.state !== LIVE ? WITH_PROJECT : LIVE;
  const ownerId = project?.ownerId ?? batch.actorId;
  const isAsSent = kind === 'task' && !edit.bare && !edit.amended;
  batch.put({
    key,
    kind,
    record,
    baseCursor,
    ownerId,
    projectId: projectIdOf(kind, record),
    state: edit.deleted ? DELETED : undeleted,
    editorId: batch.actorId,
    deviceId: batch.deviceId,
    wonTie: Number(wonTie),
    // The sender has this very version, and so need not be sent it.
    heldBy: isAsSent && ownerId === batch.actorId ? batch.senderId : null,
    // A bare marker's content was stored earlier, perhaps under other schemas.
    isChecked: !edit.bare,
  });
}

function storeArchived(batch, edit, stored) {
  const archived = asArchived(edit);
  const message = say('project_limit', { limit: batch.limitsOf(batch.actorId).activeProjects });
  store(batch, archived, stored, false);
  batch.log.notice(batch.actorId, { type: 'archived', record: archived.record, message });
  return { status: 200, code: 'project_limit', message, record: archived.record };
}

function judgeAllowed(batch, given, stored) {
  let edit = fillServerFields(batch, given, stored);
  const held = stored && versionOf(stored);
  if (stampOf(edit) > batch.now.getTime() + MAX_STAMP_LEAD_MS) {
    if (held && sameContent(edit, held)) return { status: 200, ...held };
    const updatedAt = stampAfter(held?.record.updatedAt, batch.now);
    edit = { ...withFields(edit, { updatedAt }), restamped: true, amended: true };
  }
  const isLater = !held || stampOf(edit) > stampOf(held);
  if (!isLater && isRepeat(edit, held)) {
    return edit.kind === 'project' ? { status: 200, ...held } : { status: 200 };
  }
  if (!isLater && !beats(edit, held)) return { ...refuse(409, 'newer_version'), ...held };

  const problem = stateProblem(batch, edit, stored);
  if (problem) return problem;
  if (exceedsProjectLimit(batch, edit)) return storeArchived(batch, edit, stored);
  store(batch, edit, stored, !isLater);
  return edit.amended
    ? { status: 200, record: edit.record, deleted: edit.deleted }
    : { status: 200 };
}

// An outsider gets the same answer whatever is stored, so a guess at its stamp reveals nothing.
function judgePartial(batch, edit, stored) {
  edit.record = completeRecord(edit, stored);
  const isAllowed = edit.record && !accessProblem(batch, edit, stored);
  return isAllowed ? judgeAllowed(batch, edit, stored) : refuse(SEND_WHOLE, 'send_whole');
}

/** Applies one checked edit to the batch, and returns its result for the sender. */
export function judgeEdit(batch, given) {
  const stored = batch.get(given.key);
  if (given.partial) return judgePartial(batch, given, stored);
  if (given.bare && !stored) return { status: 200 };
  const edit = given.bare ? withFields(given, { ...stored.record, ...given.record }) : given;
  const result = accessProblem(batch, edit, stored) ?? judgeAllowed(batch, edit, stored);
  // An owner's device is not sent its own edits, and may have missed the answer to the last one.
  const isOwnRefusal = result.status !== 200 && stored?.ownerId === batch.actorId;
  return isOwnRefusal ? { ...result, ...versionOf(stored) } : result;
}
