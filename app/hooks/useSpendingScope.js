import { useMemo } from 'react';
import { byCurrency } from '../../core/planning/budget';
import { activeBuilds, buildOf } from '../store/builds';
import { useSettled } from './useSettled';

/** The builds that a spending view covers: one project, or the active ones in one currency. */
export function useSpendingScope({ projectId, currency } = {}) {
  const source = useSettled(() => (projectId ? buildOf(projectId) : activeBuilds()));
  return useMemo(() => {
    const groups = byCurrency([source ?? []].flat());
    const chosen = groups.find((group) => group.currency === currency) ?? groups[0];
    return { builds: [], ...chosen, currencies: groups.map((group) => group.currency) };
  }, [source, currency]);
}
