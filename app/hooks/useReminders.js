import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../components/ui/toasts';
import { askUnlessAsked, onPermissionAnswer } from '../device/reminders';
import { usePreferences } from '../store/preferences';
import { forgetReminderTimes, refreshReminders } from '../store/reminders';
import { stash } from '../store/stash';
import { t } from '../utils/i18n';
import { useAfterTaps } from './useAfterTaps';
import { useFreshTimeZone } from './useFreshTimeZone';
import { useNotificationTaps } from './useNotificationTaps';

// Every edit tries again, and must not bring the same message again.
let hasReportedFailure = false;

async function refresh() {
  try {
    const { needsPermission } = await refreshReminders();
    if (needsPermission) await askUnlessAsked();
  } catch {
    if (!hasReportedFailure) showToast(t('reminders.failed'));
    hasReportedFailure = true;
  }
}

export function useReminders() {
  const refreshSoon = useAfterTaps(refresh);
  useNotificationTaps();
  useFreshTimeZone();

  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      forgetReminderTimes();
      refreshSoon();
    });
    const stops = [
      stash.subscribe(refreshSoon),
      usePreferences.subscribe(refreshSoon),
      onPermissionAnswer(refreshSoon),
      () => foreground.remove(),
    ];
    refreshSoon();
    return () => stops.forEach((stop) => stop());
  }, [refreshSoon]);
}
