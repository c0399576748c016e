import { limitsFor } from '../../core/plans';
import { FriendPickerSheet } from '../components/People/FriendPickerSheet';
import { ask, openDialog } from '../components/ui/dialogs';
import { showToast } from '../components/ui/toasts';
import { goToTab, navigationRef } from '../navigation/navigationRef';
import { api } from '../store/api';
import { refreshUser, useSession } from '../store/session';
import { stash } from '../store/stash';
import { syncNow } from '../store/sync';
import { t } from '../utils/i18n';

const pathOf = (projectId) => `/projects/${projectId}/collaborators`;

async function add(projectId, userIds) {
  // The server can share only a project that it has.
  await syncNow();
  try {
    await api.post(pathOf(projectId), { userIds });
  } catch (error) {
    if (error.code === 'subscription_needed') refreshUser();
    throw error;
  }
  await syncNow();
  showToast(t('collaborators.added', { count: userIds.length }));
}

/** Opens the list of friends for a subscriber, and the Paywall for anyone else. */
export function chooseCollaborators(projectId) {
  if (!limitsFor(useSession.getState().user, new Date()).fullSocial) {
    navigationRef.navigate('Paywall', { reason: 'social' });
    return;
  }
  openDialog(FriendPickerSheet, {
    title: t('collaborators.add'),
    confirmTitle: t('collaborators.confirm'),
    excludeIds: stash.get('project', projectId)?.collaboratorIds,
    onConfirm: (userIds) => add(projectId, userIds),
  });
}

async function part(kind, project, userId, name) {
  const words = { name, character: project.character };
  const question = t(`collaborators.ask.${kind}`, { ...words, returnObjects: true });
  if (!(await ask({ ...question, danger: true }))) return;
  try {
    // Edits that are still waiting could not be sent after leaving.
    await syncNow();
    await api.delete(`${pathOf(project.id)}/${userId}`);
  } catch (error) {
    showToast(error.message);
    return;
  }
  if (kind === 'leave') goToTab('Projects');
  await syncNow();
  showToast(t(`collaborators.did.${kind}`, words));
}

export const removeCollaborator = (project, userId, name) => part('remove', project, userId, name);
export const stopCollaborating = (project) => part('leave', project, useSession.getState().user.id);
