import { useMemo } from 'react';
import { purseOf } from '../../core/planning/budget';
import { biggestCosts, sharesOf } from '../../core/planning/spending';
import { ShareBar } from '../components/Spending/ShareBar';
import { SpendingSummary } from '../components/Spending/SpendingSummary';
import { TypeChart } from '../components/Spending/TypeChart';
import { TaskRow } from '../components/Task/TaskRow';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { List, typeOfRow } from '../components/ui/List';
import { PillTabs } from '../components/ui/PillTabs';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { View } from '../components/ui/View';
import { useSpendingScope } from '../hooks/useSpendingScope';
import { t } from '../utils/i18n';
import { section, taskRow } from '../utils/listRows';

function barRows(builds, by) {
  const shares = sharesOf(builds, by);
  const scale = shares[0]?.forecast;
  return shares.map((share) => ({
    id: `${by}:${share.key}`,
    type: 'bar',
    bar: { by, share, scale },
  }));
}

function spendingRows(builds) {
  const shares = sharesOf(builds, 'type');
  const biggest = biggestCosts(builds).map(taskRow);
  return [
    ...section('type', shares.length > 0 ? [{ id: 'types', type: 'chart', shares }] : []),
    ...section('piece', barRows(builds, 'piece')),
    ...section('biggest', biggest),
    ...section('project', builds.length > 1 ? barRows(builds, 'project') : []),
  ];
}

export function SpendingScreen({ route, navigation }) {
  const projectId = route.params?.projectId;
  const { builds, currency, currencies } = useSpendingScope(route.params);
  const rows = useMemo(() => spendingRows(builds), [builds]);
  const purse = builds.length > 0 && purseOf(builds);
  const scope = projectId ? { projectId } : { currency };
  const open = (by, slice) => navigation.navigate('SpendingTasks', { ...scope, by, slice });

  const drawRow = ({ item: { id, task, bar, shares } }) => {
    if (task) return <TaskRow task={task} stays place={projectId ? 'piece' : 'project'} />;
    if (bar) return <ShareBar {...bar} currency={currency} onOpen={open} />;
    if (shares) return <TypeChart shares={shares} purse={purse} onOpen={open} />;
    return <SectionTitle title={t(`spending.section.${id}`)} className="mt-2" />;
  };
  const subtitle = projectId ? builds[0]?.project.character : t('spending.allActive');
  return (
    <Screen header={<Header title={t('spending.title')} subtitle={subtitle} />}>
      <List
        data={rows}
        renderItem={drawRow}
        getItemType={typeOfRow}
        ListHeaderComponent={
          <View className="gap-2">
            {currencies.length > 1 && (
              <PillTabs
                tabs={currencies.map((value) => ({ value, title: value }))}
                value={currency}
                onChange={(value) => navigation.setParams({ currency: value })}
              />
            )}
            {purse && <SpendingSummary purse={purse} onOpen={open} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            title={t('spending.empty.title')}
            text={t('spending.empty.text')}
            action={{ title: t('spending.empty.action'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
