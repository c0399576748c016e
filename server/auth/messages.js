import { defineMessages } from '../../core/messages.js';
import { Refusal } from '../Refusal.js';

export const say = defineMessages('auth', {
  signed_out: 'Sign in to do this.',
  too_many_tries_one: 'Too many tries. Wait a minute, then try again.',
  too_many_tries_other: 'Too many tries. Wait {{count}} minutes, then try again.',
  wrong_code: 'That code is not right. Check the newest email and try again.',
  spent_code: 'That code no longer works. Ask for a new one.',
  mail_unavailable: 'The email could not be sent just now. Try again in a moment.',
  address_refused: 'Mail to that address was refused. Check its spelling.',
  email_taken: 'That address belongs to another account. Sign in with it, or use a different one.',
  last_way_in: 'This is your only way to sign in. Add an email address or a passkey first.',
  passkeys_unavailable: 'Passkeys are not set up on this server. Use an email code.',
  passkey_refused: 'That passkey could not be checked. Try again, or use an email code.',
  passkey_unknown: 'No account here has that passkey. Try another, or use an email code.',
  passkey_missing: 'That passkey is not on your account.',
  passkey_taken: 'That passkey is already in use.',
  too_many_passkeys: 'An account can hold {{max}} passkeys. Remove one first.',
  mailSubject: '{{code}} is your {{product}} code',
  mailBody:
    'Your {{product}} code is {{code}}\n\nIt works once, for {{minutes}} minutes. ' +
    'If you did not ask for it, you can ignore this email. Never give it to anyone.\n',
});

export const refusal = (status, code, values, options) =>
  new Refusal(status, code, say(code, values), options);
