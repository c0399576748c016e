import { useRef, useState } from 'react';
import { PickerProblem } from '../components/Reference/PickerProblem';
import { ReferenceGrid } from '../components/Reference/ReferenceGrid';
import { categoryChoices } from '../components/Reference/ReferenceViewer';
import { StorageMeter } from '../components/Reference/StorageMeter';
import { AddButton } from '../components/ui/AddButton';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Notice } from '../components/ui/Notice';
import { PillTabs } from '../components/ui/PillTabs';
import { Screen } from '../components/ui/Screen';
import { ScrollView, View } from '../components/ui/View';
import { useReadOnlyReason } from '../hooks/useReadOnlyReason';
import { useReferencePicker, useReferences } from '../hooks/useReferences';
import { useStash } from '../hooks/useStash';
import { t } from '../utils/i18n';

const ALL = 'all';

function NoReferences({ category, action }) {
  const name = category && t(`references.categories.${category}`);
  return (
    <EmptyState
      title={
        category ? t('references.empty.titleIn', { category: name }) : t('references.empty.title')
      }
      text={t(category ? 'references.empty.textIn' : 'references.empty.text')}
      action={action}
    />
  );
}

export function ReferencesScreen({ route, navigation }) {
  const project = useStash((stash) => stash.get('project', route.params?.projectId));
  const readOnly = Boolean(useReadOnlyReason(project?.id));
  const [tab, setTab] = useState(ALL);
  const category = tab === ALL ? undefined : tab;
  const references = useReferences(project?.id);
  const shown = references.filter((one) => !category || one.category === category);
  const picker = useReferencePicker({ projectId: project?.id, category });
  const add = { title: t('references.add'), icon: 'camera', onPress: picker.choose };

  const grid = useRef(null);
  function openTab(next) {
    setTab(next);
    grid.current.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <Header title={t('references.title')} subtitle={project?.character}>
      {project && (
        <Button
          small
          kind="plain"
          title={t('references.everyProject')}
          onPress={() => navigation.push('References')}
        />
      )}
    </Header>
  );
  return (
    <Screen header={header}>
      <View className="gap-2 px-4 pb-1">
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <PillTabs
            tabs={[{ value: ALL, title: t('references.all') }, ...categoryChoices()]}
            value={tab}
            onChange={openTab}
          />
        </ScrollView>
        <StorageMeter />
        {picker.busy && <Notice icon="loader" text={t('references.adding')} />}
        <PickerProblem picker={picker} />
      </View>
      <ReferenceGrid
        ref={grid}
        references={shown}
        tagged={!category}
        readOnly={readOnly}
        ListEmptyComponent={<NoReferences category={category} action={!readOnly && add} />}
      />
      {!readOnly && shown.length > 0 && <AddButton label={add.title} onPress={add.onPress} />}
    </Screen>
  );
}
