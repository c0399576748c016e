import { defineMessages } from '../../core/messages.js';

export const say = defineMessages('profileLinks', {
  product: 'Cosplay Project Planner',
  showcaseNotOwned: 'Only your own projects can be shown.',
  linkNotFound: 'This link does not lead to a profile. Ask its owner for their current QR code.',
  title: '{{displayName}} (@{{username}})',
  invitation: 'See their builds and add them as a friend.',
  previewLabel: 'The profile card of {{displayName}}',
  addFriend: 'Add friend',
  saveContact: 'Save contact',
  openInApp: 'Have the app? Open it there',
  socials: 'Find me on',
  builds: 'Builds',
  percentDone: '{{percent}}% done',
  planYourOwn: 'Plan your own cosplay',
  goneTitle: 'No profile here',
});
