import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

const say = defineMessages('billing', {
  store_not_set_up: 'This server does not take purchases from that store.',
  store_unavailable:
    'The store could not be reached, so your plan is unchanged. If you paid, tap Restore later.',
  unknown_purchase: 'The store has no record of that subscription.',
  purchase_taken: 'That subscription belongs to another account. Sign in to that one to use it.',
  purchase_inactive: 'That subscription is not active. Check it in your store account.',
  trial_used:
    'This account has already had its free trial. The subscription starts with its first payment.',
});

export const refusal = (status, code, cause) => new Refusal(status, code, say(code), { cause });
