import { useEffect } from 'react';
import { useAccountUpkeep } from '../hooks/useAccountUpkeep';
import { useAchievementWatch } from '../hooks/useAchievementWatch';
import { useMetQueue } from '../hooks/useMetQueue';
import { usePictureCleanup } from '../hooks/usePictureCleanup';
import { usePushNotices } from '../hooks/usePushNotices';
import { useReminders } from '../hooks/useReminders';
import { useSyncEngine } from '../hooks/useSyncEngine';
import { followToday } from '../hooks/useToday';
import { followConnection } from '../store/queryClient';

/** What runs without a screen. Mounted once the data and the navigator are ready. */
export function BackgroundWork() {
  useEffect(() => followToday(), []);
  useEffect(() => followConnection(), []);
  useSyncEngine();
  useAccountUpkeep();
  useReminders();
  useAchievementWatch();
  usePictureCleanup();
  useMetQueue();
  usePushNotices();
  return null;
}
