import { moment } from '../../utils/format';
import { t } from '../../utils/i18n';
import { openPerson, PersonName } from '../People/PersonRow';
import { Card } from '../ui/Card';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Ring } from '../ui/Ring';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

const EMBLEMS = {
  project_created: { icon: 'folder-plus', gradient: 'blue' },
  task_done: { icon: 'check', gradient: 'mint' },
  project_finished: { icon: 'star', gradient: 'sunset' },
  achievement: { icon: 'award', gradient: 'accent' },
  event_going: { icon: 'map-pin', gradient: 'coral' },
};

function Emblem({ kind, percent }) {
  if (percent !== null) return <Ring size={52} percent={percent} label={t('feed.progress')} />;
  const { icon, gradient } = EMBLEMS[kind];
  return (
    <Gradient name={gradient} className="h-9 w-9 items-center justify-center rounded-full">
      <Icon name={icon} size={18} tone="on-accent" />
    </Gradient>
  );
}

export function ActivityCard({ activity, children }) {
  const { actor, kind, percent, text, createdAt } = activity;
  return (
    <Card role="article" className="mb-3 gap-2.5">
      <View className="flex-row items-center gap-2">
        <Tap className="flex-1 flex-row items-center gap-3" onPress={() => openPerson(actor)}>
          <PersonName person={actor} size={44} detail={moment(createdAt)} />
        </Tap>
        <Emblem kind={kind} percent={percent} />
      </View>
      <Text>{text}</Text>
      {children}
    </Card>
  );
}
