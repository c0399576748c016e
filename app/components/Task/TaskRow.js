import { memo } from 'react';
import { toMils } from '../../../core/money/mils';
import { chooseStatus, setStatus, toggleDone } from '../../actions/tasks';
import { useLiveTask } from '../../hooks/useLiveTask';
import { money } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { RowFrame } from './RowFrame';
import { TaskFacts } from './TaskFacts';

function CostAndStatus({ task, currency, readOnly }) {
  const mils = toMils(task.cost);
  const cost = mils > 0 && money(mils, currency);
  const status = t(`task.status.${task.status}`);
  return (
    <Tap
      label={[t('task.statusOf', { title: task.title, status }), cost].filter(Boolean).join(', ')}
      disabled={readOnly}
      className="max-w-[40%] items-end justify-center gap-0.5 py-2 pl-2 pr-3"
      onPress={() => chooseStatus(task)}>
      {cost && (
        <Text variant="smallStrong" className="max-w-full text-right">
          {cost}
        </Text>
      )}
      <View className="max-w-full flex-row items-center gap-0.5 rounded-badge bg-soft px-2 py-0.5">
        <Text variant="tiny" tone="quiet" className="shrink">
          {status}
        </Text>
        {!readOnly && <Icon name="chevron-down" size={12} tone="quiet" />}
      </View>
    </Tap>
  );
}

/** `place` is "project" or "piece": which of the two the second line names. */
export const TaskRow = memo(function TaskRow({ task: listed, place = 'project', note, ...frame }) {
  const { task, project, readOnly } = useLiveTask(listed);
  if (!project) return null;
  return (
    <RowFrame
      task={task}
      readOnly={readOnly}
      onTick={toggleDone}
      onStatus={setStatus}
      end={<CostAndStatus task={task} currency={project.currency} readOnly={readOnly} />}
      {...frame}>
      <TaskFacts
        task={task}
        project={project}
        place={{ project: project.character, piece: task.piece }[place]}
      />
      {Boolean(note) && (
        <Text variant="small" tone="quiet" numberOfLines={1}>
          {note}
        </Text>
      )}
    </RowFrame>
  );
});
