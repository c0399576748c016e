import { useMemo, useState } from 'react';
import { boughtSince, shoppingOf } from '../../core/planning/shopping';
import { summarize } from '../../core/progress';
import { CountedHeading } from '../components/Project/GroupHeading';
import { ShoppingRow } from '../components/Shopping/ShoppingRow';
import { EmptyState } from '../components/ui/EmptyState';
import { Gradient } from '../components/ui/Gradient';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { List, typeOfRow } from '../components/ui/List';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { showToast } from '../components/ui/toasts';
import { shareText } from '../device/share';
import { useSettled } from '../hooks/useSettled';
import { goToTab } from '../navigation/navigationRef';
import { activeBuilds } from '../store/builds';
import { stash } from '../store/stash';
import { syncNow } from '../store/sync';
import { t } from '../utils/i18n';
import { section, taskRow } from '../utils/listRows';
import { shoppingText, totalsText } from '../utils/shoppingText';

const rowsOf = ({ project, tasks }) => [
  { id: project.id, type: 'heading', project, summary: summarize(tasks) },
  ...tasks.map(taskRow),
];

// They stay at the foot of the list, so that their prices can be corrected from the receipt.
function boughtRows(atFirst) {
  const tasks = boughtSince(atFirst, (id) => stash.get('task', id));
  return section('bought', tasks.map(taskRow));
}

function drawRow({ item: { task, project, summary, count } }) {
  if (task) return <ShoppingRow task={task} />;
  if (!project) return <CountedHeading title={t('shopping.justBought')} count={count} />;
  const { character, currency } = project;
  return (
    <CountedHeading
      title={character}
      count={summary.total}
      mils={summary.toPay}
      currency={currency}
    />
  );
}

function Total({ shopping }) {
  const count = shopping.reduce((sum, { tasks }) => sum + tasks.length, 0);
  return (
    <Gradient className="mb-1 rounded-card px-5 py-4">
      <Text variant="label" tone="on-accent">
        {t('shopping.count', { count })}
      </Text>
      <Text variant="title" tone="on-accent">
        {totalsText(shopping)}
      </Text>
      <Text variant="small" tone="on-accent">
        {t('shopping.how')}
      </Text>
    </Gradient>
  );
}

export function ShoppingScreen() {
  const builds = useSettled(activeBuilds);
  const shopping = useMemo(() => shoppingOf(builds), [builds]);
  const [atFirst] = useState(shopping);
  const rows = useMemo(
    () => [...shopping.flatMap(rowsOf), ...boughtRows(atFirst)],
    [shopping, atFirst]
  );
  const share = async () => {
    if ((await shareText(shoppingText(shopping))) === 'copied') showToast(t('shopping.copied'));
  };
  const header = (
    <Header title={t('shopping.title')}>
      {shopping.length > 0 && (
        <IconButton icon="share-2" label={t('shopping.share')} onPress={share} />
      )}
    </Header>
  );
  return (
    <Screen header={header}>
      <List
        data={rows}
        renderItem={drawRow}
        getItemType={typeOfRow}
        onRefresh={syncNow}
        ListHeaderComponent={shopping.length > 0 ? <Total shopping={shopping} /> : null}
        ListEmptyComponent={
          <EmptyState
            mood="cheering"
            title={t('shopping.empty.title')}
            text={t('shopping.empty.text')}
            action={{ title: t('project.goToProjects'), onPress: () => goToTab('Projects') }}
          />
        }
      />
    </Screen>
  );
}
