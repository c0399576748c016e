import { isDone, nextStatus } from '../../../core/tasks';
import { openTask } from '../../actions/tasks';
import { STATUS_ICONS } from '../../constants/icons';
import { useLingering } from '../../store/lingering';
import { t } from '../../utils/i18n';
import { Checkbox } from '../ui/Checkbox';
import { Arrive, FadeAway } from '../ui/Motion';
import { Swipe } from '../ui/Swipe';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

/** What every row of a task has: the tick, the swipe, and a name that opens it. */
export function RowFrame({
  task,
  readOnly,
  isNew = false,
  stays,
  onTick,
  onStatus,
  end,
  children,
}) {
  const isLeaving = useLingering(({ taskIds }) => !stays && taskIds.includes(task.id));
  const done = isDone(task);
  const next = !readOnly && nextStatus(task);
  const swipe = next && {
    title: t(`task.status.${next}`),
    icon: STATUS_ICONS[next],
    onPress: () => onStatus(task, next),
  };
  return (
    <Arrive when={isNew}>
      <FadeAway when={isLeaving}>
        <Swipe action={swipe} testID={`swipe-${task.id}`}>
          <View className="mb-2 flex-row rounded-row border border-line bg-card">
            <Checkbox
              label={task.title}
              checked={done}
              disabled={readOnly}
              onPress={() => onTick(task)}
            />
            <Tap className="flex-1 justify-center py-2.5 pl-0.5" onPress={() => openTask(task)}>
              <Text
                variant="strong"
                tone={done ? 'quiet' : 'ink'}
                numberOfLines={2}
                className={done ? 'line-through' : 'no-underline'}>
                {task.title}
              </Text>
              {children}
            </Tap>
            {end}
          </View>
        </Swipe>
      </FadeAway>
    </Arrive>
  );
}
