import { useRef, useState } from 'react';
import { readTyped } from '../../../core/lists/readTyped';
import { toMils } from '../../../core/money/mils';
import { addTasks } from '../../actions/tasks';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../hooks/useToday';
import { locale, money, shortDay, shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { ReadOnlyNotice } from '../Project/ReadOnlyNotice';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

/** What was understood besides the name, shown before Enter is pressed. */
function Understood({ tasks, currency, today }) {
  const factsOf = ({ cost, dueDate }) =>
    [toMils(cost) > 0 && money(toMils(cost), currency), dueDate && shortDay(dueDate, today)].filter(
      Boolean
    );
  return tasks
    .filter((task) => factsOf(task).length > 0)
    .slice(0, 3)
    .map((task, index) => (
      <Text key={index} variant="small" tone="quiet" numberOfLines={1}>
        {[task.title, ...factsOf(task)].join(' · ')}
      </Text>
    ));
}

/** Type and press Enter. The keyboard stays up for the next task. */
export function AddTaskBar({ project, readOnlyReason, onAdded }) {
  const { currency } = project;
  const input = useRef(null);
  const today = useToday();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);
  const hasText = Boolean(text.trim());
  const { tasks, message, ifPriced } = hasText ? readTyped(text, { currency, locale, today }) : {};
  useLeaveGuard(hasText);
  if (readOnlyReason) return <ReadOnlyNotice reason={readOnlyReason} />;

  const type = (typed) => {
    setText(typed);
    setProblem(null);
  };
  const add = (chosen) => {
    input.current.focus();
    if (!chosen) return setProblem(message);
    onAdded(addTasks(project.id, chosen).at(-1));
    type('');
  };

  return (
    <>
      {Boolean(problem) && (
        <Text role="alert" variant="small" tone="danger">
          {problem}
        </Text>
      )}
      {tasks && <Understood tasks={tasks} currency={currency} today={today} />}
      {ifPriced && (
        <View className="-my-1 flex-row">
          <Chip
            icon="tag"
            title={t('task.addWithCost', { cost: money(toMils(ifPriced.cost), currency) })}
            onPress={() => add([ifPriced])}
          />
        </View>
      )}
      <View className="-mr-0.5 flex-row items-center gap-2">
        <View className="flex-1 flex-row items-center gap-2 rounded-control bg-chip pl-3.5">
          <Icon name="plus" size={18} tone="quiet" />
          <Input
            ref={input}
            aria-label={t('task.add')}
            placeholder={t('task.addExample', { price: shortMoney(22_000, currency) })}
            value={text}
            onChangeText={type}
            onSubmitEditing={() => add(tasks)}
            submitBehavior="submit"
            blurOnSubmit={false}
            enterKeyHint="enter"
            className="min-h-12 flex-1 pr-2"
          />
        </View>
        <IconButton
          kind="primary"
          icon="arrow-up"
          label={t('task.addButton')}
          onPress={() => add(tasks)}
        />
      </View>
    </>
  );
}
