import { circleSchema, friendshipSchema, peopleSchema } from '../../../core/friends/schemas.js';
import { profilePath } from '../../../core/profiles/links.js';
import { publicProfileSchema } from '../../../core/profiles/schemas.js';

// A hall's network often hangs instead of failing, so give up early and try again.
const IN_A_HALL = { timeout: 8000 };

export function createPeopleApi(http) {
  const requestPath = (tie) => `/friends/requests/${tie.friendshipId}`;
  const read = async (schema, path, params) =>
    schema.parse(await http.get(path, undefined, { params, ...IN_A_HALL }));
  return {
    circle: () => read(circleSchema, '/friends'),
    search: async (q) => (await read(peopleSchema, '/people', { q })).people,
    profile: (whom) => read(publicProfileSchema, '/people/profile', whom),
    profileAsGuest: ({ shareSlug }) =>
      read(publicProfileSchema, `${profilePath(encodeURIComponent(shareSlug))}/profile.json`),
    request: async ({ id }) =>
      friendshipSchema.parse(await http.post('/friends/requests', { userId: id }, IN_A_HALL)),
    accept: (tie) => http.post(`${requestPath(tie)}/accept`),
    decline: (tie) => http.post(`${requestPath(tie)}/decline`),
    cancel: (tie) => http.delete(requestPath(tie)),
    remove: ({ id }) => http.delete(`/friends/${id}`),
    block: ({ id }) => http.put(`/blocks/${id}`),
    unblock: ({ id }) => http.delete(`/blocks/${id}`),
    report: (report) => http.post('/reports', report),
  };
}
