import { useState } from 'react';
import { MAX_BROUGHT } from '../../../core/records/schemas';
import { savePlan } from '../../actions/events';
import { useStash } from '../../hooks/useStash';
import { navigationRef } from '../../navigation/navigationRef';
import { allBuilds, isOwn } from '../../store/builds';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const TICKED = <Icon name="check-square" size={24} tone="accent-ink" />;
const UNTICKED = <Icon name="square" size={24} tone="quiet" />;

/** Archived projects are offered too, last: a finished costume is often one. */
export function CostumeSheet({ event, projectIds, onClose }) {
  const [chosenIds, setChosenIds] = useState(projectIds);
  const projects = useStash(allBuilds)
    .map(({ project }) => project)
    .filter(isOwn)
    .sort((a, b) => a.archived - b.archived);
  const isTooMany = chosenIds.length > MAX_BROUGHT;

  const toggle = (id) =>
    setChosenIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  function save() {
    savePlan(event, { projectIds: chosenIds, ...(chosenIds.length > 0 && { going: true }) });
    onClose();
  }
  function startProject() {
    onClose();
    navigationRef.navigate('ProjectEdit');
  }

  const footer = projects.length > 0 && (
    <>
      {isTooMany && <Notice tone="danger" text={t('events.costumes.max', { max: MAX_BROUGHT })} />}
      <Button title={t('common.save')} disabled={isTooMany} onPress={save} />
    </>
  );
  const drawChoice = ({ item: { id, character, series } }) => (
    <MenuRow
      role="checkbox"
      aria-checked={chosenIds.includes(id)}
      title={character}
      detail={series}
      end={chosenIds.includes(id) ? TICKED : UNTICKED}
      onPress={() => toggle(id)}
    />
  );
  return (
    <Sheet holdsList title={t('events.costumes.bring')} onClose={onClose} footer={footer}>
      <List
        data={projects}
        extraData={chosenIds}
        renderItem={drawChoice}
        ListEmptyComponent={
          <EmptyState
            title={t('events.costumes.noneTitle')}
            text={t('events.costumes.noneText')}
            action={{ title: t('project.new'), onPress: startProject }}
          />
        }
      />
    </Sheet>
  );
}
