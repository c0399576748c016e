import { memo } from 'react';
import { toMils } from '../../../core/money/mils';
import { money } from '../../utils/format';
import { t } from '../../utils/i18n';
import { TaskFacts } from '../Task/TaskFacts';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

const MAX_SHOWN = 300;
export const shownText = (row) => row.text.slice(0, MAX_SHOWN);

function TaskLine({ row, project }) {
  const { task, problems } = row;
  const isUnread = (field) => problems.some((problem) => problem.field === field);
  const mils = toMils(task.cost);
  const frame = problems.length > 0 ? 'border-warn bg-card' : 'border-line bg-card';
  return (
    <View className={`gap-1 rounded-row border px-3.5 py-2.5 ${frame}`}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {task.title.slice(0, MAX_SHOWN) || shownText(row)}
          </Text>
          <TaskFacts task={task} project={project} place={task.piece} />
        </View>
        <View className="max-w-[40%] items-end">
          {mils > 0 && !isUnread('cost') && (
            <Text variant="smallStrong">{money(mils, project.currency)}</Text>
          )}
          {!isUnread('status') && (
            <Text variant="tiny" tone={task.status === 'done' ? 'good' : 'quiet'}>
              {t(`task.status.${task.status}`)}
            </Text>
          )}
        </View>
      </View>
      {problems.map(({ code, message }) => (
        <Text key={code} variant="small" tone="warn">
          {t('transfer.row.atLine', { line: row.line, text: message })}
        </Text>
      ))}
    </View>
  );
}

const ICONS = {
  heading: 'layers',
  total: 'hash',
  budget: 'target',
  aside: 'minus',
  leftOut: 'slash',
};

function OtherLine({ row }) {
  const { kind, agrees, warning } = row;
  const tone = warning ? 'warn' : agrees ? 'good' : 'quiet';
  return (
    <View className="flex-row items-center gap-2.5 px-3.5 py-1">
      <Icon name={agrees ? 'check-circle' : ICONS[kind]} size={16} tone={tone} />
      <View className="flex-1">
        <Text variant="smallStrong" tone={kind === 'heading' ? 'ink' : 'quiet'} numberOfLines={2}>
          {shownText(row)}
        </Text>
        <Text variant="small" tone={tone}>
          {warning ?? t(`transfer.row.${agrees ? 'agrees' : kind}`)}
        </Text>
      </View>
    </View>
  );
}

/** One line of what is being imported. Lines that are not tasks are shown too, with the reason. */
export const ImportRow = memo(function ImportRow({ row, project, onOpen }) {
  return (
    <Tap className="mb-2 justify-center" onPress={() => onOpen(row)}>
      {row.kind === 'task' ? <TaskLine row={row} project={project} /> : <OtherLine row={row} />}
    </Tap>
  );
});
