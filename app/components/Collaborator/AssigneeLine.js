import { useTeammates } from '../../hooks/useTeammates';
import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { nameOf } from './nameOf';

export function AssigneeLine({ assigneeId }) {
  const { personOf, myId } = useTeammates({ enabled: false });
  const isMine = assigneeId === myId;
  const tone = isMine ? 'accent-ink' : 'quiet';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="user" size={13} tone={tone} />
      <Text variant="small" tone={tone} numberOfLines={1} className="shrink">
        {isMine ? t('collaborators.yours') : nameOf(personOf(assigneeId))}
      </Text>
    </View>
  );
}
