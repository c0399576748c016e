import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { TaskRow } from '../Task/TaskRow';
import { Card } from '../ui/Card';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { DEADLINE_ICON, EVENT_ICON } from './marks';

function Milestone({ icon, gradient, title, detail, onPress }) {
  return (
    <Card
      small
      label={`${title}, ${detail}`}
      className="mb-2 flex-row items-center gap-3"
      onPress={onPress}>
      <Gradient name={gradient} className="h-10 w-10 items-center justify-center rounded-badge">
        <Icon name={icon} size={18} tone="on-accent" />
      </Gradient>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone="quiet" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" tone="quiet" />
    </Card>
  );
}

export function AgendaRow({ kind, record }) {
  const navigation = useNavigation();
  if (kind === 'task') return <TaskRow task={record} stays />;
  if (kind === 'deadline') {
    return (
      <Milestone
        icon={DEADLINE_ICON}
        gradient="coral"
        title={record.character}
        detail={t('calendar.projectDeadline')}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: record.id })}
      />
    );
  }
  const { name, venue, city } = record.event;
  return (
    <Milestone
      icon={EVENT_ICON}
      gradient="blue"
      title={name}
      detail={[t('calendar.event'), venue, city].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('EventDetail', { eventId: record.id })}
    />
  );
}
