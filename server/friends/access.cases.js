import { befriend } from '../testing/befriend.js';
import { signUp } from '../testing/signUp.js';

async function pendingRequest(from, to) {
  return (await from.post('/friends/requests', { userId: to.id })).body.id;
}

const answering = (answer) => ({
  request: async ({ server, owner }) => ({
    url: `/friends/requests/${await pendingRequest(await signUp(server), owner)}/${answer}`,
  }),
  stranger: 404,
});

const aboutSomeoneNew = async ({ server }) => ({ url: `/blocks/${(await signUp(server)).id}` });

export const accessCases = {
  'GET /people': {
    request: ({ owner }) => ({ url: `/people?q=${owner.user.username}` }),
    stranger: 200,
  },
  'GET /people/profile': {
    request: ({ owner }) => ({ url: `/people/profile?userId=${owner.id}` }),
    stranger: 200,
  },
  'GET /friends': { stranger: 200 },
  'POST /friends/requests': {
    request: async ({ server }) => ({
      url: '/friends/requests',
      body: { userId: (await signUp(server)).id },
    }),
    stranger: 200,
  },
  'POST /friends/requests/:id/accept': answering('accept'),
  'POST /friends/requests/:id/decline': answering('decline'),
  'DELETE /friends/requests/:id': {
    request: async ({ server, owner }) => ({
      url: `/friends/requests/${await pendingRequest(owner, await signUp(server))}`,
    }),
    stranger: 404,
  },
  'DELETE /friends/:id': {
    request: async ({ server, owner }) => {
      const friend = await signUp(server);
      await befriend(owner, friend);
      return { url: `/friends/${friend.id}` };
    },
    stranger: 404,
  },
  'PUT /blocks/:id': { request: aboutSomeoneNew, stranger: 204 },
  'DELETE /blocks/:id': { request: aboutSomeoneNew, stranger: 204 },
};
