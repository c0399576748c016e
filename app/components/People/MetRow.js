import { memo } from 'react';
import { useMeeting } from '../../hooks/useMeeting';
import { navigationRef } from '../../navigation/navigationRef';
import { metBook } from '../../store/met';
import { moment } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { PersonRow } from './PersonRow';

const BADGE_TONES = {
  friends: 'good',
  incoming: 'accent-ink',
  outgoing: 'quiet',
  sending: 'quiet',
  queued: 'warn',
  needsAccount: 'warn',
  gone: 'danger',
};

export const openMeeting = ({ shareSlug }) => navigationRef.navigate('Person', { shareSlug });

export const MetRow = memo(function MetRow({ met }) {
  const { state } = useMeeting(met);
  const name = met.person?.displayName ?? t('people.met.unknown');
  const handle = met.person && t('people.handle', { username: met.person.username });
  const add = state === 'none' && (
    <IconButton
      kind="primary"
      icon="user-plus"
      label={t('people.addNamed', { name })}
      onPress={() => metBook.ask(met.shareSlug)}
    />
  );
  return (
    <PersonRow
      person={met.person}
      title={name}
      detail={[moment(met.metAt), handle].filter(Boolean).join(' · ')}
      end={add}
      onPress={() => openMeeting(met)}>
      {Boolean(met.note || BADGE_TONES[state]) && (
        <View className="gap-2">
          {Boolean(met.note) && <Text variant="small">{met.note}</Text>}
          {BADGE_TONES[state] && (
            <Badge tone={BADGE_TONES[state]} text={t(`people.badge.${state}`)} />
          )}
        </View>
      )}
    </PersonRow>
  );
});
