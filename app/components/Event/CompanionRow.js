import { t } from '../../utils/i18n';
import { openPerson, PersonRow } from '../People/PersonRow';
import { Text } from '../ui/Text';
import { costumeName } from './eventText';

export function CompanionRow({ friend }) {
  const costumes = friend.costumes.map(costumeName).join(', ');
  return (
    <PersonRow
      person={friend}
      size={44}
      detail={t(`events.friends.${friend.status}`)}
      onPress={() => openPerson(friend)}>
      {Boolean(costumes) && (
        <Text variant="small" className="rounded-control bg-soft px-3 py-2">
          {t('events.friends.bringing', { costumes })}
        </Text>
      )}
    </PersonRow>
  );
}
