import { copyBuild } from '../../core/planning/copies';
import { starterTasks } from '../../core/planning/starters';
import { MAX_LENGTH } from '../../core/records/schemas';
import { ask } from '../components/ui/dialogs';
import { holdOffTaps } from '../components/ui/holdOffTaps';
import { hideToast, showToast, showUndo, undoing } from '../components/ui/toasts';
import { newId } from '../device/ids';
import { navigationRef } from '../navigation/navigationRef';
import { buildOf, hasRoomForProject } from '../store/builds';
import { stash } from '../store/stash';
import { t } from '../utils/i18n';
import { starterChecklist } from '../utils/starterChecklist';
import { showAdded, taskEdit } from './tasks';

const projectEdit = (record) => ({ kind: 'project', record });

export function openProject({ id }) {
  hideToast();
  navigationRef.navigate('ProjectDetail', { projectId: id });
}

export function editProject({ id }) {
  hideToast();
  navigationRef.navigate('ProjectEdit', { projectId: id });
}

export const explainProjectLimit = () => navigationRef.navigate('Paywall', { reason: 'projects' });

/** Runs `action` if the plan allows one more active project, and opens the Paywall if not. */
export const withRoom = (action) => (hasRoomForProject() ? action() : explainProjectLimit());

export const startProject = () => withRoom(() => navigationRef.navigate('ProjectEdit'));

function starterEdits(projectId, starterIds) {
  const checklists = starterIds.map(starterChecklist);
  return starterTasks(checklists, stash.tasksOf(projectId)).map((task) =>
    taskEdit({ ...task, id: newId(), projectId })
  );
}

function announce(project, ...more) {
  const open = { title: t('project.open'), onPress: () => openProject(project) };
  showToast(t('project.created'), open, ...more);
}

export function createProject(fields, starterIds) {
  const project = { ...fields, id: newId() };
  stash.save([projectEdit(project), ...starterEdits(project.id, starterIds)]);
  announce(project);
}

/** Applies only `changes`, so that an edit from another device to other fields survives. */
export function changeProject(opened, changes) {
  const project = { ...(stash.get('project', opened.id) ?? opened), ...changes };
  showUndo(t('project.saved'), stash.save([projectEdit(project)]).undo);
}

export function addStarters(project, starterIds) {
  const edits = starterEdits(project.id, starterIds);
  if (edits.length === 0) showToast(t('starters.nothingNew'));
  else showAdded(project.id, t('starters.added', { count: edits.length }), stash.save(edits).undo);
}

export function duplicateProject({ id, character }) {
  withRoom(() => {
    const name = t('project.copyName', { character });
    const fits = name.length <= MAX_LENGTH.character;
    const { project, tasks } = copyBuild(buildOf(id), fits ? name : character, newId);
    const { undo } = stash.save([projectEdit(project), ...tasks.map(taskEdit)]);
    announce(project, undoing(undo));
  });
}

function setArchived(project, archived) {
  holdOffTaps();
  const { undo } = stash.save([projectEdit({ ...project, archived })]);
  showUndo(
    t(archived ? 'project.wasArchived' : 'project.wasUnarchived', { character: project.character }),
    undo
  );
}

export const archiveProject = (project) => setArchived(project, true);
export const unarchiveProject = (project) => withRoom(() => setArchived(project, false));

/** `leave` closes the project's screens, once the user has agreed. */
export async function deleteProject(project, leave) {
  const agreed = await ask({
    title: t('project.deleteQuestion', { character: project.character }),
    text: t('project.deleteText', { count: stash.tasksOf(project.id).length }),
    yes: t('project.deleteYes'),
    danger: true,
  });
  if (!agreed) return;
  leave();
  const { undo } = stash.save([{ ...projectEdit(project), deleted: true }]);
  showUndo(t('project.deleted', { character: project.character }), undo);
}
