import { dismiss } from '../components/Sync/notSavedActions';
import { NotSavedCard } from '../components/Sync/NotSavedCard';
import { SyncStatusCard } from '../components/Sync/SyncStatusCard';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { List } from '../components/ui/List';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { useNotSaved } from '../hooks/useNotSaved';
import { syncNow } from '../store/sync';
import { t } from '../utils/i18n';

const renderItem = ({ item }) => <NotSavedCard item={item} />;

export function NotSavedScreen() {
  const items = useNotSaved();
  const notes = items.filter(({ reason }) => reason !== 'image');
  return (
    <Screen header={<Header title={t('sync.title')} />}>
      <List
        data={items}
        renderItem={renderItem}
        onRefresh={syncNow}
        ListHeaderComponent={
          <>
            <SyncStatusCard />
            {items.length > 0 && <SectionTitle title={t('sync.notSaved')} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState mood="happy" title={t('sync.empty.title')} text={t('sync.empty.text')} />
        }
        ListFooterComponent={
          notes.length > 1 ? (
            <Button kind="plain" title={t('sync.dismissAll')} onPress={() => dismiss(notes)} />
          ) : null
        }
      />
    </Screen>
  );
}
