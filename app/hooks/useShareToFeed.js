import { showToast } from '../components/ui/toasts';
import { goToTab } from '../navigation/navigationRef';
import { api } from '../store/api';
import { syncNow } from '../store/sync';
import { t } from '../utils/i18n';
import { useAccountGate } from './useAccountGate';
import { refreshFeed } from './useFeed';

const openFeed = () => goToTab('Friends', { segment: 'feed' });

async function share(project) {
  try {
    // The server describes the project from its own copy.
    await syncNow();
    await api.post('/feed/shares', { projectId: project.id });
    refreshFeed();
    showToast(t('feed.shared'), { title: t('feed.view'), onPress: openFeed });
  } catch (error) {
    const retry = { title: t('common.retry'), onPress: () => share(project) };
    showToast(error.message, error.code === 'already_shared' ? undefined : retry);
  }
}

/** `shareToFeed(project)` tells friends how far along it is. A guest is asked to sign in first. */
export function useShareToFeed() {
  const withAccount = useAccountGate();
  return (project) => withAccount(() => share(project));
}
