import { useEffect, useRef } from 'react';
import { isShared } from '../../core/collaborators';
import { setBackgroundCheck } from '../device/backgroundCheck';
import { askUnlessAsked } from '../device/reminders';
import { registerDevice, startPush } from '../store/push';
import { useSession } from '../store/session';
import { useSync } from '../store/sync';
import { useStash } from './useStash';
import { useTeammates } from './useTeammates';

// Edits and reminders do not depend on push, and each of these steps is tried again later.
const ignore = () => {};

function useDeviceRegistration(userId) {
  const isSynced = useSync(({ phase }) => phase === 'saved');
  const registeredId = useRef(null);
  useEffect(() => {
    if (!userId) registeredId.current = null;
    if (!userId || !isSynced || registeredId.current === userId) return;
    registerDevice().then(() => (registeredId.current = userId), ignore);
  }, [userId, isSynced]);
}

export function usePushNotices() {
  const userId = useSession((session) => session.user?.id);
  const collaborates = useStash((stash) => stash.list('project').some(isShared));
  useDeviceRegistration(userId);
  // Keeps everyone's names stored, for when there is no signal.
  useTeammates({ enabled: collaborates });

  useEffect(() => {
    if (userId) startPush();
    setBackgroundCheck(Boolean(userId)).catch(ignore);
  }, [userId]);

  useEffect(() => {
    if (collaborates) askUnlessAsked().catch(ignore);
  }, [collaborates]);
}
