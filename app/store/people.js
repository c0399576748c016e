import { listFor, moveInCircle } from '../../core/friends/circle.js';
import { createPeopleApi } from '../data/people/peopleApi.js';
import { api } from './api';
import { queryClient } from './queryClient';
import { useSession } from './session';

export const peopleApi = createPeopleApi(api);

const myId = () => useSession.getState().user?.id;

export const circleQuery = { queryKey: ['friends'], queryFn: peopleApi.circle };

export const profileQuery = (whom) => ({
  queryKey: ['people', 'profile', whom],
  queryFn: () => (myId() ? peopleApi.profile(whom) : peopleApi.profileAsGuest(whom)),
});

/** Shows a change that the server has confirmed, without waiting for the whole list again. */
function moveTo(list, person) {
  queryClient.setQueryData(
    circleQuery.queryKey,
    (circle) => circle && moveInCircle(circle, person, list)
  );
}

async function request({ id, username, displayName, avatarKey }) {
  const friendship = await peopleApi.request({ id });
  const tie = { id, username, displayName, avatarKey, friendshipId: friendship.id };
  moveTo(listFor(friendship, myId()), tie);
}

const DESTINATIONS = { accept: 'friends', block: 'blocked' };

async function change(action, person) {
  await peopleApi[action](person);
  moveTo(DESTINATIONS[action] ?? 'none', person);
}

/** `action` is request, accept, decline, cancel, remove, block or unblock. */
export async function changeTie(action, person) {
  try {
    await (action === 'request' ? request(person) : change(action, person));
  } catch (error) {
    // These mean that the other person moved first, so what is on screen is out of date.
    if ([404, 409].includes(error.status)) queryClient.invalidateQueries(circleQuery);
    throw error;
  }
}
