import { useNavigation } from '@react-navigation/native';
import { purseOf } from '../../../core/planning/budget';
import { paceOf } from '../../../core/planning/pace';
import { useStash } from '../../hooks/useStash';
import { useToday } from '../../hooks/useToday';
import { buildOf } from '../../store/builds';
import { decimal, shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { BudgetBar } from './BudgetBar';
import { BudgetOutlook, SpentOfBudget } from './BudgetOutlook';
import { Cover } from './Cover';
import { ProgressDial } from './ProgressDial';

const VERDICTS = {
  onTrack: { icon: 'trending-up', tone: 'good' },
  behind: { icon: 'clock', tone: 'warn' },
  tooEarly: { icon: 'flag', tone: 'quiet' },
};

function Pace({ build }) {
  const pace = paceOf(build, useToday());
  if (!pace || build.project.archived) return null;
  const { icon, tone } = VERDICTS[pace.verdict];
  return (
    <View className="mt-3 flex-row items-center gap-2 border-t border-line pt-3">
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="small" tone="quiet" className="flex-1">
        <Text variant="smallStrong">
          {pace.isLastWeek
            ? t('project.pace.lastWeek', { count: pace.open })
            : t('project.pace.needed', { count: pace.neededPerWeek })}
        </Text>
        {'\n'}
        {t(`project.pace.${pace.verdict}`, { rate: decimal(pace.recentPerWeek) })}
      </Text>
    </View>
  );
}

export function BuildHero({ projectId }) {
  const navigation = useNavigation();
  const build = useStash(() => buildOf(projectId));
  if (!build) return null;
  const purse = purseOf([build]);
  return (
    <Card>
      <Cover project={build.project} />
      <View className="flex-row items-center gap-4">
        <View className="max-w-24 items-center gap-1">
          <ProgressDial build={build} size={80} />
          <Text variant="tiny" tone="quiet" className="text-center">
            {t('project.doneOf', { done: purse.done, total: purse.total })}
          </Text>
        </View>
        <Tap
          accessibilityHint={t('spending.open')}
          className="flex-1 gap-1.5"
          onPress={() => navigation.navigate('Spending', { projectId })}>
          <View className="flex-row items-center justify-between">
            <SpentOfBudget purse={purse} />
            <Icon name="chevron-right" size={18} tone="quiet" />
          </View>
          <BudgetBar purse={purse} className="h-2.5" />
          <View>
            <Text variant="small" tone="quiet">
              {t('spending.toPayAndForecast', {
                toPay: shortMoney(purse.toPay, purse.currency),
                forecast: shortMoney(purse.forecast, purse.currency),
              })}
            </Text>
            <BudgetOutlook purse={purse} />
          </View>
        </Tap>
      </View>
      <Pace build={build} />
    </Card>
  );
}
