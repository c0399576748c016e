import { BUILD_FILTERS } from '../../core/planning/filters';
import { BUILD_ORDERS } from '../../core/planning/order';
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
import { View } from '../components/ui/View';
import { useBuildShelves } from '../hooks/useBuildShelves';
import { syncNow } from '../store/sync';
import { t } from '../utils/i18n';
import { optionsFor } from '../utils/options';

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
  const { tabs, search, filters, shown, isBare, clear } = useBuildShelves();

  const startOnActive = () => {
    tabs.onChange('active');
    clear();
    startProject();
  };
  const nothingYet = {
    active: <NoProjects />,
    archived: (
      <EmptyState title={t('project.noArchived.title')} text={t('project.noArchived.text')} />
    ),
  };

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
              <SearchPill label={t('project.search')} {...search} className="flex-1" />
              <FilterButton {...filters.button} />
            </View>
            {filters.isOpen && <BuildFilters filters={filters} />}
            <PillTabs {...tabs} />
          </View>
        }
        ListEmptyComponent={isBare ? nothingYet[tabs.value] : <NoResults onClear={clear} />}
      />
      <AddButton label={t('project.new')} onPress={startOnActive} />
    </Screen>
  );
}
