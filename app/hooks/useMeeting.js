import { meetingState } from '../../core/friends/meetings.js';
import { useFriends } from './useFriends';
import { useMetQueueStalled } from './useMetQueue';

/** `meetingState`, with `sending` in place of `queued` while the connection seems good. */
export function useMeeting(met) {
  const { circle, myId } = useFriends();
  const stalled = useMetQueueStalled();
  const state = meetingState(met, circle, myId);
  return { state: state === 'queued' && !stalled ? 'sending' : state, stalled };
}
