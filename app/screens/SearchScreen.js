import { useMemo, useState } from 'react';
import { matchInNotes, searchBuilds, searchTasks } from '../../core/planning/search';
import { BuildCard } from '../components/Project/BuildCard';
import { CountedHeading } from '../components/Project/GroupHeading';
import { TaskRow } from '../components/Task/TaskRow';
import { EmptyState } from '../components/ui/EmptyState';
import { HeaderBar } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { List, typeOfRow } from '../components/ui/List';
import { NoResults } from '../components/ui/NoResults';
import { Screen } from '../components/ui/Screen';
import { SearchPill } from '../components/ui/SearchPill';
import { useSettled } from '../hooks/useSettled';
import { allBuilds } from '../store/builds';
import { t } from '../utils/i18n';
import { section, taskRow } from '../utils/listRows';

function resultRows(builds, query) {
  if (!query.trim()) return [];
  const buildRow = (build) => ({ id: build.project.id, type: 'build', build });
  return section('projects', searchBuilds(builds, query).map(buildRow)).concat(
    section('tasks', searchTasks(builds, query).map(taskRow))
  );
}

export function SearchScreen({ navigation }) {
  const builds = useSettled(allBuilds);
  const [query, setQuery] = useState('');
  const rows = useMemo(() => resultRows(builds, query), [builds, query]);

  const drawRow = ({ item: { id, count, build, task } }) => {
    if (task) return <TaskRow task={task} stays note={matchInNotes(task, query)} />;
    if (build) return <BuildCard build={build} />;
    return <CountedHeading title={t(`search.${id}`)} count={count} />;
  };
  const header = (
    <HeaderBar>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <SearchPill
        label={t('search.label')}
        value={query}
        onChangeText={setQuery}
        autoFocus
        className="mr-0.5 flex-1"
      />
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <List
        data={rows}
        renderItem={drawRow}
        getItemType={typeOfRow}
        ListEmptyComponent={
          query.trim() ? (
            <NoResults onClear={() => setQuery('')} />
          ) : (
            <EmptyState small title={t('search.start.title')} text={t('search.start.text')} />
          )
        }
      />
    </Screen>
  );
}
