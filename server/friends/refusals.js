import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const say = defineMessages('friends', {
  person_not_found: 'Nobody here goes by that name. Check the spelling, or scan their QR code.',
  link_not_found: 'This link no longer works. Ask its owner for their current QR code.',
  yourself: 'That is your own profile.',
  already_friends: 'You are already friends.',
  already_requested: 'You have already sent them a request.',
  request_not_found: 'This request is no longer open.',
  not_friends: 'This person is not one of your friends.',
  too_many_friends: 'You can have up to {{max}} friends and open requests. Remove some first.',
});

export const refusal = (status, code, values) => new Refusal(status, code, say(code, values));
