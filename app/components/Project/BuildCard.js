import { memo } from 'react';
import { purseOf } from '../../../core/planning/budget';
import { openProject } from '../../actions/projects';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { isOwn } from '../../store/builds';
import { shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { BudgetBar } from './BudgetBar';
import { BuildName } from './BuildName';
import { Cover } from './Cover';
import { DeadlineBadge } from './DeadlineBadge';
import { ProgressDial } from './ProgressDial';

function spentLine({ spent, budget, overBy, currency }) {
  const amounts = { spent: shortMoney(spent, currency), over: shortMoney(overBy, currency) };
  if (budget === null) return t('project.spentOnly', amounts);
  const key = overBy > 0 ? 'project.spentOver' : 'project.spentOf';
  return t(key, { ...amounts, budget: shortMoney(budget, currency) });
}

export const BuildCard = memo(function BuildCard({ build }) {
  const { project } = build;
  const purse = purseOf([build]);
  const isLocked = useReadOnlyReason(project.id) === 'locked';
  const isOver = purse.overBy > 0;
  return (
    <Card className="mb-3" onPress={() => openProject(project)}>
      <Cover project={project} />
      <View className="flex-row items-center gap-4">
        <ProgressDial build={build} size={58} />
        <View className="flex-1 gap-2">
          <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1">
            <BuildName project={project} className="shrink" />
            <DeadlineBadge build={build} />
            {isLocked && <Badge tone="quiet" text={t('project.readOnly')} />}
            {!isOwn(project) && <Badge tone="quiet" text={t('project.shared')} />}
          </View>
          <BudgetBar purse={purse} />
          <Text variant={isOver ? 'smallStrong' : 'small'} tone={isOver ? 'danger' : 'quiet'}>
            {spentLine(purse)}
          </Text>
        </View>
      </View>
    </Card>
  );
});
