import { useRef, useState } from 'react';
import { View } from 'react-native';
import { readTaskLine } from '../../../core/lists/readTaskLine';
import { toMils } from '../../../core/money/mils';
import { addTask } from '../../actions/tasks';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { locale, money, shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';

/** Type and press Enter. The keyboard stays up for the next task. */
export function AddTaskBar({ project, onAdded }) {
  const input = useRef(null);
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);
  const line = text.trim() ? readTaskLine(text, { currency: project.currency, locale }) : null;
  const mils = line && !line.message ? toMils(line.cost) : 0;
  useLeaveGuard(Boolean(line));

  const type = (typed) => {
    setText(typed);
    setProblem(null);
  };
  const submit = () => {
    input.current.focus();
    if (!line) return;
    if (line.message) return setProblem(line.message);
    onAdded(addTask(project.id, line));
    setText('');
  };

  return (
    <>
      {Boolean(problem) && (
        <Text role="alert" variant="small" tone="danger">
          {problem}
        </Text>
      )}
      {mils > 0 && (
        <Text variant="small" tone="quiet" numberOfLines={1}>
          {t('task.willAdd', { title: line.title, cost: money(mils, project.currency) })}
        </Text>
      )}
      <View className="-mr-0.5 flex-row items-center gap-2">
        <View className="flex-1 flex-row items-center gap-2 rounded-control bg-chip pl-3.5">
          <Icon name="plus" size={18} tone="quiet" />
          <Input
            ref={input}
            aria-label={t('task.add')}
            placeholder={t('task.addExample', { price: shortMoney(22_000, project.currency) })}
            value={text}
            onChangeText={type}
            onSubmitEditing={submit}
            submitBehavior="submit"
            blurOnSubmit={false}
            enterKeyHint="enter"
            className="min-h-12 flex-1 pr-2"
          />
        </View>
        <IconButton kind="primary" icon="arrow-up" label={t('task.addButton')} onPress={submit} />
      </View>
    </>
  );
}
