import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const say = defineMessages('events', {
  event_not_found: 'This event is no longer listed.',
  already_listed: 'An event with this name, city and first day is already listed.',
  event_hidden: 'This event was taken off the list after people flagged it.',
  event_over: 'This event is already over.',
  subscribers_only: 'Inviting friends to an event needs a subscription.',
  not_friends: 'You can invite only your friends. One of these people no longer is.',
  invitation_not_found: 'This invitation is no longer open.',
});

export const refusal = (status, code, details) => new Refusal(status, code, say(code), { details });
