import { dayOf } from '../../core/days';
import { fitsGoingLimit, planFor } from '../../core/events/plans';
import { limitsFor } from '../../core/plans';
import { ask } from '../components/ui/dialogs';
import { showToast } from '../components/ui/toasts';
import { addToDeviceCalendar } from '../device/deviceCalendar';
import { eventPath } from '../hooks/useEvents';
import { navigationRef } from '../navigation/navigationRef';
import { api } from '../store/api';
import { queryClient } from '../store/queryClient';
import { useSession } from '../store/session';
import { stash } from '../store/stash';
import { t } from '../utils/i18n';

const currentLimits = () => limitsFor(useSession.getState().user, new Date());
const refresh = (topic) => queryClient.invalidateQueries({ queryKey: [topic] });
const agreesTo = (action) =>
  ask({ ...t(`events.ask.${action}`, { returnObjects: true }), danger: true });

export const refreshEvents = () => Promise.all(['events', 'eventFriends'].map(refresh));

export const openEvent = ({ id }) => navigationRef.navigate('EventDetail', { eventId: id });

export function savePlan(event, changes) {
  const record = planFor(event, stash.get('eventPlan', event.id), changes);
  stash.save([{ kind: 'eventPlan', record }]);
}

/** Runs `action` if the user may be going to this event too, and otherwise opens the Paywall. */
export function withRoomFor(event, action) {
  const plan = planFor(event, null, { going: true });
  if (fitsGoingLimit(plan, stash.list('eventPlan'), currentLimits(), dayOf(new Date()))) action();
  else navigationRef.navigate('Paywall', { reason: 'events' });
}

export const markGoing = (event) => withRoomFor(event, () => savePlan(event, { going: true }));

export function withSubscription(action) {
  if (currentLimits().fullSocial) action();
  else navigationRef.navigate('Paywall', { reason: 'social' });
}

export async function addToCalendar(event) {
  const outcome = await addToDeviceCalendar(event).catch(() => 'failed');
  if (outcome) showToast(t(`events.calendar.${outcome}`));
}

export async function submitEvent(details) {
  const event = await api.post('/events', details);
  refresh('events');
  return event;
}

export async function inviteFriends(event, userIds) {
  await api.post(`${eventPath(event.id)}/invitations`, { userIds });
  refresh('eventFriends');
  showToast(t('events.did.invite', { count: userIds.length }));
}

/** Says how a request went, and gives true if it worked. */
async function reporting(action, request) {
  try {
    await request;
    showToast(t(`events.did.${action}`));
    return true;
  } catch (error) {
    showToast(error.message);
    return false;
  } finally {
    refreshEvents();
  }
}

export const declineInvitation = (event) =>
  reporting('decline', api.post(`${eventPath(event.id)}/decline`));

export async function flagEvent(event) {
  if (!(await agreesTo('flag'))) return;
  await reporting('flag', api.post(`${eventPath(event.id)}/flag`));
}

export async function withdrawEvent(event) {
  if (!(await agreesTo('withdraw'))) return;
  const isGone = await reporting('withdraw', api.delete(eventPath(event.id)));
  if (isGone && stash.get('eventPlan', event.id)) savePlan(event, { going: false });
}
