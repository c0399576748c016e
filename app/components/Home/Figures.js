import { useNavigation } from '@react-navigation/native';
import { byCurrency, purseOf } from '../../../core/planning/budget';
import { addSummaries, summarize } from '../../../core/progress';
import { shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Gradient } from '../ui/Gradient';
import { Ring } from '../ui/Ring';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { ScrollView, View } from '../ui/View';

function Figure({ gradient, label, value, total, note, percent, onPress }) {
  return (
    <Tap className="grow" onPress={onPress}>
      <Gradient
        name={gradient}
        className="min-h-[78px] grow flex-row items-center justify-between gap-2.5 rounded-control px-3 py-2">
        <View>
          <Text variant="label" tone="on-accent">
            {label}
          </Text>
          <Text variant="heading" tone="on-accent">
            {value}
            <Text variant="small" tone="on-accent">
              {total === null ? '' : ` / ${total}`}
            </Text>
          </Text>
          {Boolean(note) && (
            <Text variant="tiny" tone="on-accent">
              {note}
            </Text>
          )}
        </View>
        {percent !== null && <Ring onGradient size={46} percent={percent} label={label} />}
      </Gradient>
    </Tap>
  );
}

function SpentFigure({ builds }) {
  const navigation = useNavigation();
  const { spent, budget, overBy, unbudgeted, percentUsed, currency } = purseOf(builds);
  const amount = (mils) => shortMoney(mils, currency);
  return (
    <Figure
      gradient={overBy > 0 ? 'coral' : 'accent'}
      label={t(overBy > 0 ? 'home.overBudget' : 'home.spent')}
      value={amount(spent)}
      total={budget === null ? null : amount(budget)}
      note={unbudgeted > 0 && t('home.unbudgeted', { amount: amount(unbudgeted) })}
      percent={percentUsed}
      onPress={() => navigation.navigate('Spending', { currency })}
    />
  );
}

export function Figures({ builds }) {
  const navigation = useNavigation();
  const { done, total, percent } = addSummaries(builds.map(({ tasks }) => summarize(tasks)));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="grow gap-2 px-4">
      {byCurrency(builds).map((group) => (
        <SpentFigure key={group.currency} builds={group.builds} />
      ))}
      <Figure
        gradient="blue"
        label={t('home.tasksDone')}
        value={done}
        total={total}
        percent={percent}
        onPress={() => navigation.navigate('Projects')}
      />
    </ScrollView>
  );
}
