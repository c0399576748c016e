import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const say = defineMessages('collaborators', {
  project_not_found: 'This project has not reached the server, or is no longer shared with you.',
  task_not_found: 'This task has not reached the server, or is no longer shared with you.',
  owner_only: 'Only the project’s owner can add or remove other people.',
  owner_stays: 'The owner can’t leave their own project.',
  subscription_needed: 'Adding collaborators needs a subscription.',
  not_friends: 'Only your friends can be added as collaborators.',
  too_many_collaborators: 'A project can have up to {{max}} collaborators.',
});

export const refusal = (status, code, values) => new Refusal(status, code, say(code, values));
