import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const say = defineMessages('feed', {
  activity_not_found: 'This update is no longer here.',
  comment_not_found: 'This comment is no longer here.',
  not_your_comment: 'Only its author, or the owner of the update, can delete a comment.',
  comment_id_taken: 'Another comment has this id.',
  project_not_found: 'Only your own projects can be shared, once they have synced.',
  already_shared: 'You have already shared this progress today.',
});

export const refusal = (status, code) => new Refusal(status, code, say(code));
