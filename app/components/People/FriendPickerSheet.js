import { useMemo, useState } from 'react';
import { peopleMatching } from '../../../core/friends/circle.js';
import { useFriends } from '../../hooks/useFriends';
import { navigationRef } from '../../navigation/navigationRef';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { Notice } from '../ui/Notice';
import { QueryStatus } from '../ui/QueryStatus';
import { SearchPill } from '../ui/SearchPill';
import { Sheet } from '../ui/Sheet';
import { Tap } from '../ui/Tap';
import { View } from '../ui/View';
import { FITS_WITHOUT_SEARCH } from './FriendList';
import { PersonName } from './PersonRow';

const NOBODY = [];

function Choice({ person, checked, onPress }) {
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      className="mb-2 flex-row items-center gap-3 rounded-row border border-line bg-card p-3"
      onPress={onPress}>
      <PersonName person={person} size={44} />
      <View
        className={`h-7 w-7 items-center justify-center rounded-badge ${checked ? 'bg-accent' : 'border-2 border-control'}`}>
        {checked && <Icon name="check" size={18} tone="on-accent" />}
      </View>
    </Tap>
  );
}

/**
 * Picks friends other than `excludeIds`. `onConfirm(ids)` is awaited: the sheet closes if it
 * succeeds, and otherwise shows the error's message and keeps the choice.
 */
export function FriendPickerSheet({
  title,
  confirmTitle,
  excludeIds = NOBODY,
  onConfirm,
  onClose,
}) {
  const { friends, query } = useFriends();
  const [typed, setTyped] = useState('');
  const [chosenIds, setChosenIds] = useState(NOBODY);
  const [{ busy, error }, setSending] = useState({});
  const shown = useMemo(
    () => peopleMatching(friends, typed).filter(({ id }) => !excludeIds.includes(id)),
    [friends, typed, excludeIds]
  );

  const toggle = (id) =>
    setChosenIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  async function confirm() {
    setSending({ busy: true });
    try {
      await onConfirm(chosenIds);
      onClose();
    } catch (failure) {
      setSending({ error: failure });
    }
  }

  function findFriends() {
    onClose();
    navigationRef.navigate('AddFriend');
  }

  const header = (
    <>
      <QueryStatus query={query} />
      {friends.length > FITS_WITHOUT_SEARCH && (
        <SearchPill
          label={t('people.searchFriends')}
          value={typed}
          onChangeText={setTyped}
          className="mb-3"
        />
      )}
    </>
  );
  const empty = (
    <EmptyState
      title={typed ? t('people.noMatch', { typed }) : t('people.nobodyToPick')}
      action={{ kind: 'outline', title: t('people.add'), onPress: findFriends }}
    />
  );
  const footer = (
    <>
      {error && <Notice tone="danger" icon="alert-circle" text={error.message} />}
      <Button title={confirmTitle} busy={busy} disabled={!chosenIds.length} onPress={confirm} />
    </>
  );
  return (
    <Sheet holdsList title={title} onClose={onClose} footer={footer}>
      <List
        data={shown}
        extraData={chosenIds}
        renderItem={({ item }) => (
          <Choice
            person={item}
            checked={chosenIds.includes(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? empty : null}
      />
    </Sheet>
  );
}
