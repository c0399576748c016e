import { useState } from 'react';
import { filterBuilds } from '../../core/planning/filters';
import { BUILD_ORDERS, sorted } from '../../core/planning/order';
import { searchBuilds } from '../../core/planning/search';
import { activeBuilds, archivedBuilds } from '../store/builds';
import { t } from '../utils/i18n';
import { useFilters } from './useFilters';
import { useSettled } from './useSettled';
import { useToday } from './useToday';

const NO_FILTERS = { show: [], sort: 'deadline' };

/** The Projects list: the chosen tab's builds, searched, filtered and sorted. */
export function useBuildShelves() {
  const shelves = { active: useSettled(activeBuilds), archived: useSettled(archivedBuilds) };
  const [tab, setTab] = useState('active');
  const [query, setQuery] = useState('');
  const filters = useFilters(NO_FILTERS);
  const { show, sort } = filters.values;
  const matches = filterBuilds(searchBuilds(shelves[tab], query), show, useToday());
  const tabs = Object.entries(shelves).map(([value, builds]) => ({
    value,
    title: t(`project.tab.${value}`),
    count: builds.length,
  }));
  return {
    tabs: { tabs, value: tab, onChange: setTab },
    search: { value: query, onChangeText: setQuery },
    filters,
    shown: sorted(matches, BUILD_ORDERS[sort]),
    isBare: shelves[tab].length === 0,
    clear() {
      setQuery('');
      filters.clear();
    },
  };
}
