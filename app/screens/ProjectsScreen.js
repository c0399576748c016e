import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { BUILD_FILTERS, filterBuilds } from '../../core/planning/filters';
import { BUILD_ORDERS, sorted } from '../../core/planning/order';
import { searchBuilds } from '../../core/planning/search';
import { startProject } from '../actions/projects';
import { BuildCard } from '../components/Project/BuildCard';
import { NoProjects } from '../components/Project/NoProjects';
import { TabHeader } from '../components/TabHeader';
import { AddButton } from '../components/ui/AddButton';
import { ChipGroup } from '../components/ui/ChipGroup';
import { EmptyState } from '../components/ui/EmptyState';
import { FilterButton, FilterCard } from '../components/ui/Filters';
import { List } from '../components/ui/List';
import { NoResults } from '../components/ui/NoResults';
import { PillTabs } from '../components/ui/PillTabs';
import { Screen } from '../components/ui/Screen';
import { SearchPill } from '../components/ui/SearchPill';
import { useFilters } from '../hooks/useFilters';
import { useSettled } from '../hooks/useSettled';
import { useToday } from '../hooks/useToday';
import { activeBuilds, archivedBuilds } from '../store/builds';
import { syncNow } from '../store/sync';
import { t } from '../utils/i18n';
import { optionsFor } from '../utils/options';

const NO_FILTERS = { show: [], sort: 'deadline' };
const drawCard = ({ item }) => <BuildCard build={item} />;
const projectIdOf = ({ project }) => project.id;

function BuildFilters({ filters }) {
  return (
    <FilterCard onClear={filters.clear}>
      <ChipGroup
        label={t('project.show')}
        options={optionsFor('project.filter', Object.keys(BUILD_FILTERS))}
        {...filters.chips('show')}
      />
      <ChipGroup
        label={t('common.sortBy')}
        options={optionsFor('project.sort', Object.keys(BUILD_ORDERS))}
        {...filters.chips('sort')}
      />
    </FilterCard>
  );
}

export function ProjectsScreen() {
  const shelves = { active: useSettled(activeBuilds), archived: useSettled(archivedBuilds) };
  const [tab, setTab] = useState('active');
  const [query, setQuery] = useState('');
  const filters = useFilters(NO_FILTERS);
  const today = useToday();
  const builds = shelves[tab];
  const { show, sort } = filters.values;
  const shown = useMemo(
    () => sorted(filterBuilds(searchBuilds(builds, query), show, today), BUILD_ORDERS[sort]),
    [builds, query, show, sort, today]
  );

  const clear = () => {
    setQuery('');
    filters.clear();
  };
  const startOnActive = () => {
    setTab('active');
    clear();
    startProject();
  };
  const nothingYet = {
    active: <NoProjects />,
    archived: <EmptyState title={t('project.noArchived.title')} text={t('project.noArchived.text')} />,
  };
  const tabs = optionsFor('project.tab', Object.keys(shelves));

  return (
    <Screen inTab header={<TabHeader title={t('common.tabs.Projects')} />}>
      <List
        data={shown}
        renderItem={drawCard}
        keyExtractor={projectIdOf}
        onRefresh={syncNow}
        underButton
        ListHeaderComponent={
          <View className="gap-2 pb-3">
            <View className="-mr-0.5 flex-row items-center gap-2">
              <SearchPill
                label={t('project.search')}
                value={query}
                onChangeText={setQuery}
                className="flex-1"
              />
              <FilterButton {...filters.button} />
            </View>
            {filters.isOpen && <BuildFilters filters={filters} />}
            <PillTabs
              tabs={tabs.map((option) => ({ ...option, count: shelves[option.value].length }))}
              value={tab}
              onChange={setTab}
            />
          </View>
        }
        ListEmptyComponent={builds.length > 0 ? <NoResults onClear={clear} /> : nothingYet[tab]}
      />
      <AddButton label={t('project.new')} onPress={startOnActive} />
    </Screen>
  );
}
