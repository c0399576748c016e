import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../components/ui/toasts';
import { watchNotifications } from '../device/notifications';
import { navigationRef } from '../navigation/navigationRef';
import { useSession } from '../store/session';
import { t } from '../utils/i18n';

function open({ screen, params }) {
  const current = navigationRef.getCurrentRoute();
  if (current.name !== screen) navigationRef.navigate(screen, params);
  // Navigating to the screen that is showing would swap the record under a half-typed form.
  else if (JSON.stringify(current.params) !== JSON.stringify(params)) {
    navigationRef.dispatch(StackActions.push(screen, params));
  }
}

const showInApp = ({ title, body, target }) =>
  showToast(`${title}\n${body}`, { title: t('reminders.open'), onPress: () => open(target) });

/** Opens what a tapped notification is about. A tap made at Welcome waits until it is passed. */
export function useNotificationTaps() {
  const isInside = useSession((session) => session.status !== 'welcome');
  useEffect(() => {
    if (isInside) return watchNotifications({ onTap: open, onShowInApp: showInApp });
  }, [isInside]);
}
