import { useEffect, useState } from 'react';
import { AchievementBadge } from '../components/Achievement/AchievementBadge';
import { showCheer } from '../components/ui/toasts';
import { createAchievements } from '../data/achievements.js';
import { navigationRef } from '../navigation/navigationRef';
import { stash } from '../store/stash';
import { useSync } from '../store/sync';
import { t } from '../utils/i18n';
import { useAfterTaps } from './useAfterTaps';

// An account's first pull may be about to bring the very achievement that would be cheered.
const isCatchingUp = ({ phase, caughtUp }) => !caughtUp && ['saved', 'waiting'].includes(phase);

// A cheer would cover "Add friend" on the very first scan, or the code or sign-in that follows.
const wouldBeInTheWay = () =>
  ['Scan', 'MyCode', 'SignIn'].includes(navigationRef.getCurrentRoute()?.name);

function cheer([first, ...more]) {
  if (!first) return;
  showCheer({
    title: first.title,
    text: t(`achievements.${more.length > 0 ? 'cheerWithMore' : 'cheer'}`, { count: more.length }),
    art: <AchievementBadge achievement={first} size={48} outlined />,
  });
}

/** Only edits made here are checked, so a device that pulls them never cheers a second time. */
export function useAchievementWatch() {
  const [achievements] = useState(() => createAchievements(stash));
  const checkSoon = useAfterTaps(() => achievements.unlockEarned(new Date()).then(cheer));

  useEffect(() => {
    let isOwed = false;
    function checkIfOwed() {
      if (!isOwed || wouldBeInTheWay() || isCatchingUp(useSync.getState())) return;
      isOwed = false;
      checkSoon();
    }
    const stops = [
      stash.onSave(() => {
        isOwed = true;
        checkIfOwed();
      }),
      useSync.subscribe(checkIfOwed),
      navigationRef.addListener('state', checkIfOwed),
    ];
    return () => stops.forEach((stop) => stop());
  }, [checkSoon]);
}
