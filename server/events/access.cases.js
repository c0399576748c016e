import { befriend } from '../testing/befriend.js';
import { pushEdits } from '../testing/edits.js';
import { signUp } from '../testing/signUp.js';
import { anEvent, goingEdit } from './testing/seedEvents.js';

/** An event that the owner submitted, was invited to, and brings a costume to. */
const aboutOwnersEvent =
  (path = '') =>
  async ({ server, owner, project }) => {
    const { body: event } = await owner.post('/events', anEvent());
    const friend = await signUp(server, { plan: 'pro' });
    await befriend(owner, friend);
    await friend.post(`/events/${event.id}/invitations`, { userIds: [owner.id] });
    if (path === '/friends') await pushEdits(owner, goingEdit(event, { projectIds: [project.id] }));
    const body = path === '/invitations' ? { userIds: [owner.id] } : undefined;
    return { url: `/events/${event.id}${path}`, body };
  };

export const accessCases = {
  'GET /events': { public: true },
  'POST /events': { request: () => ({ body: anEvent() }), stranger: 200 },
  'GET /events/invitations': { stranger: 200 },
  'GET /events/:id': { public: true, request: aboutOwnersEvent() },
  'DELETE /events/:id': { request: aboutOwnersEvent(), stranger: 404 },
  'GET /events/:id/friends': { request: aboutOwnersEvent('/friends'), stranger: 200 },
  'POST /events/:id/flag': { request: aboutOwnersEvent('/flag'), stranger: 204 },
  'POST /events/:id/invitations': { request: aboutOwnersEvent('/invitations'), stranger: 403 },
  'POST /events/:id/decline': { request: aboutOwnersEvent('/decline'), stranger: 404 },
};
