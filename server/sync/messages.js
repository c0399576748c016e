import { defineMessages } from '../../core/messages.js';

export const say = defineMessages('sync', {
  account_deleted: 'This account has been deleted.',
  restored: 'The server was restored from a backup. Edits go once this device has caught up.',
  unknown_kind: 'The server does not know this kind of record.',
  not_partial: 'Only an edit to a task can be partial.',
  send_whole: 'Send this edit again with its whole record.',
  newer_version: 'A newer version was saved first.',
  not_yours: 'This belongs to someone else.',
  no_project: 'Its project is gone, or is no longer shared with you.',
  no_event: 'eventId: No listed event has this id.',
  owner_only: 'Only the project’s owner can change the project, or delete or move a task.',
  project_deleted: 'Its project was deleted.',
  project_locked:
    'The free plan has {{limit}} active projects, so this one is read-only until some are archived.',
  project_limit:
    'The free plan has {{limit}} active projects, so this one was archived. Nothing in it is lost.',
  record_limit:
    'An account holds up to {{limit, number}} projects, tasks and other items, and this one is full.',
  going_limit: 'The free plan has {{limit}} upcoming events marked Going.',
});
