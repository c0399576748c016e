import { isDone } from '../../core/tasks';
import { BuildActions } from '../components/Project/BuildActions';
import { BuildHeader } from '../components/Project/BuildHeader';
import { BuildHero } from '../components/Project/BuildHero';
import { CountedHeading, PieceHeading } from '../components/Project/GroupHeading';
import { NoTasks } from '../components/Project/NoTasks';
import { TaskToolbar } from '../components/Project/TaskToolbar';
import { ReferenceStrip } from '../components/Reference/ReferenceStrip';
import { AddTaskBar } from '../components/Task/AddTaskBar';
import { TaskRow } from '../components/Task/TaskRow';
import { Header } from '../components/ui/Header';
import { List, typeOfRow } from '../components/ui/List';
import { Missing } from '../components/ui/Missing';
import { NoResults } from '../components/ui/NoResults';
import { Screen } from '../components/ui/Screen';
import { View } from '../components/ui/View';
import { useReadOnlyReason } from '../hooks/useReadOnlyReason';
import { useRevealAdded } from '../hooks/useRevealAdded';
import { useSettled } from '../hooks/useSettled';
import { useTaskGroups } from '../hooks/useTaskGroups';
import { buildOf } from '../store/builds';
import { syncNow } from '../store/sync';
import { t } from '../utils/i18n';

function BuildPage({ build }) {
  const { project, tasks } = build;
  const reason = useReadOnlyReason(project.id);
  const readOnly = Boolean(reason);
  const { rows, groupBy, filters, isDoneOpen, setDoneOpen } = useTaskGroups(tasks);
  const { listRef, addedId, reveal } = useRevealAdded(rows);

  const showAdded = (task) => {
    filters.showAll();
    if (isDone(task)) setDoneOpen(true);
    reveal(task.id);
  };

  const drawRow = ({ item: { task, piece, group } }) => {
    if (piece) return <PieceHeading piece={piece} project={project} readOnly={readOnly} />;
    if (task) {
      const byPiece = groupBy === 'piece';
      const place = byPiece ? null : 'piece';
      return <TaskRow task={task} place={place} stays={byPiece} isNew={task.id === addedId} />;
    }
    return (
      <CountedHeading
        title={t(`task.status.${group.key}`)}
        count={group.summary.total}
        mils={group.summary.forecast}
        currency={project.currency}
        isOpen={isDoneOpen}
        onPress={group.key === 'done' ? () => setDoneOpen(!isDoneOpen) : undefined}
      />
    );
  };

  return (
    <Screen
      header={<BuildHeader build={build} readOnly={readOnly} />}
      footer={<AddTaskBar project={project} readOnlyReason={reason} onAdded={showAdded} />}>
      <List
        ref={listRef}
        data={rows}
        renderItem={drawRow}
        getItemType={typeOfRow}
        onRefresh={syncNow}
        underButton
        ListHeaderComponent={
          <View className="gap-3">
            <BuildHero projectId={project.id} />
            <BuildActions project={project} readOnly={readOnly} />
            <ReferenceStrip projectId={project.id} readOnly={readOnly} />
            {tasks.length > 0 && <TaskToolbar groupBy={groupBy} filters={filters} />}
          </View>
        }
        ListEmptyComponent={
          tasks.length > 0 ? (
            <NoResults onClear={filters.clear} />
          ) : (
            <NoTasks project={project} readOnly={readOnly} />
          )
        }
      />
    </Screen>
  );
}

export function ProjectDetailScreen({ route }) {
  const build = useSettled(() => buildOf(route.params.projectId));
  if (build) return <BuildPage key={build.project.id} build={build} />;
  return (
    <Screen header={<Header />}>
      <Missing />
    </Screen>
  );
}
