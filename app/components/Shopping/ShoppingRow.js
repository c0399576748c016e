import { openURL } from 'expo-linking';
import { memo } from 'react';
import { toMils } from '../../../core/money/mils';
import { isDone, isPaid } from '../../../core/tasks';
import { setStatus } from '../../actions/tasks';
import { useLiveTask } from '../../hooks/useLiveTask';
import { useToday } from '../../hooks/useToday';
import { money, nearDay } from '../../utils/format';
import { t } from '../../utils/i18n';
import { RowFrame } from '../Task/RowFrame';
import { openDialog } from '../ui/dialogs';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { PriceSheet } from './PriceSheet';

export const ShoppingRow = memo(function ShoppingRow({ task: listed }) {
  const { task, project, readOnly } = useLiveTask(listed);
  const today = useToday();
  if (!project) return null;
  const { currency } = project;
  const { title } = task;
  const mils = toMils(task.cost);
  const facts = [
    task.piece,
    task.dueDate && nearDay(task.dueDate, today),
    readOnly && t('project.readOnly'),
  ].filter(Boolean);

  const fixPrice = {
    title: t('shopping.fixPrice'),
    onPress: () => openDialog(PriceSheet, { task, currency }),
  };
  const buy = (_, status) => setStatus(task, status, fixPrice);
  const buttons = (
    <View className="flex-row items-center pr-1.5">
      {isPaid(listed) && (
        <IconButton
          kind="plain"
          icon="tag"
          label={t('shopping.fixPriceOf', { title })}
          onPress={fixPrice.onPress}
        />
      )}
      {Boolean(task.link) && !isPaid(listed) && (
        <IconButton
          kind="plain"
          role="link"
          icon="external-link"
          label={t('shopping.shopFor', { title })}
          onPress={() => openURL(task.link)}
        />
      )}
      {!readOnly && (
        <IconButton
          kind={task.status === 'ordered' ? 'primary' : 'outline'}
          icon="truck"
          label={t('shopping.markOrdered', { title })}
          onPress={() =>
            task.status === 'ordered' ? setStatus(task, 'to_buy') : buy(task, 'ordered')
          }
        />
      )}
    </View>
  );
  return (
    <RowFrame
      task={task}
      readOnly={readOnly}
      onTick={() => (isDone(task) ? setStatus(task, 'to_buy') : buy(task, 'done'))}
      onStatus={buy}
      end={buttons}>
      <Text variant="small" tone="quiet" numberOfLines={2}>
        <Text variant="smallStrong" tone={mils > 0 ? 'ink' : 'quiet'}>
          {mils > 0 ? money(mils, currency) : t('shopping.noPrice')}
        </Text>
        {facts.map((fact) => ` · ${fact}`).join('')}
      </Text>
    </RowFrame>
  );
});
