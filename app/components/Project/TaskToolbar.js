import { DUE_FILTERS } from '../../../core/planning/filters';
import { TASK_ORDERS } from '../../../core/planning/order';
import { setPreference } from '../../store/preferences';
import { t } from '../../utils/i18n';
import { optionsFor } from '../../utils/options';
import { typeOptions } from '../Task/TaskFields';
import { ChipGroup } from '../ui/ChipGroup';
import { FilterButton, FilterCard } from '../ui/Filters';
import { PillTabs } from '../ui/PillTabs';
import { View } from '../ui/View';

export function TaskToolbar({ groupBy, filters }) {
  return (
    <View className="gap-2">
      <View className="-mr-0.5 flex-row items-center">
        <PillTabs
          tabs={optionsFor('project.groupBy', ['status', 'piece'])}
          value={groupBy}
          onChange={(value) => setPreference('groupTasksBy', value)}
          className="flex-1"
        />
        <FilterButton {...filters.button} />
      </View>
      {filters.isOpen && (
        <FilterCard onClear={filters.clear}>
          <ChipGroup
            label={t('task.field.type')}
            options={typeOptions()}
            {...filters.chips('types')}
          />
          <ChipGroup
            label={t('task.field.dueDate')}
            options={optionsFor('task.filter', Object.keys(DUE_FILTERS))}
            {...filters.chips('due')}
          />
          <ChipGroup
            label={t('common.sortBy')}
            options={optionsFor('task.sort', Object.keys(TASK_ORDERS))}
            {...filters.chips('sort')}
          />
        </FilterCard>
      )}
    </View>
  );
}
