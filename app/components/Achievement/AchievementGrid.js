import { memo } from 'react';
import { ACHIEVEMENTS } from '../../../core/achievements/catalog';
import { dayOf } from '../../../core/days';
import { useStash } from '../../hooks/useStash';
import { longDay } from '../../utils/format';
import { t } from '../../utils/i18n';
import { openDialog } from '../ui/dialogs';
import { Sheet } from '../ui/Sheet';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { AchievementBadge } from './AchievementBadge';

function AchievementSheet({ achievement, unlockedAt, onClose }) {
  return (
    <Sheet title={achievement.title} onClose={onClose}>
      <View className="items-center gap-2 pb-4">
        <AchievementBadge achievement={achievement} locked={!unlockedAt} size={120} />
        <Text className="text-center">{achievement.rule}</Text>
        <Text variant="smallStrong" tone={unlockedAt ? 'good' : 'quiet'}>
          {unlockedAt
            ? t('achievements.unlockedOn', { day: longDay(dayOf(new Date(unlockedAt))) })
            : t('achievements.notYet')}
        </Text>
      </View>
    </Sheet>
  );
}

const AchievementCell = memo(function AchievementCell({ achievement, unlockedAt }) {
  const { title } = achievement;
  return (
    <Tap
      label={t(unlockedAt ? 'achievements.unlocked' : 'achievements.locked', { title })}
      className="w-1/3 items-center gap-1 px-0.5 py-2"
      onPress={() => openDialog(AchievementSheet, { achievement, unlockedAt })}>
      <AchievementBadge achievement={achievement} locked={!unlockedAt} />
      <Text variant="tiny" tone={unlockedAt ? 'ink' : 'quiet'} className="text-center">
        {title}
      </Text>
    </Tap>
  );
});

/** Every badge under its own heading, with the locked ones greyed. */
export function AchievementGrid() {
  const records = useStash((stash) => stash.list('achievement'));
  const unlockedAt = new Map(records.map((record) => [record.id, record.unlockedAt]));
  const unlocked = ACHIEVEMENTS.filter(({ code }) => unlockedAt.has(code));
  const locked = ACHIEVEMENTS.filter(({ code }) => !unlockedAt.has(code));

  return (
    <View>
      <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="heading">
          {t('achievements.title')}
        </Text>
        <Text variant="smallStrong" tone="quiet">
          {t('achievements.count', { unlocked: unlocked.length, total: ACHIEVEMENTS.length })}
        </Text>
      </View>
      <View className="flex-row flex-wrap">
        {[...unlocked, ...locked].map((one) => (
          <AchievementCell key={one.code} achievement={one} unlockedAt={unlockedAt.get(one.code)} />
        ))}
      </View>
    </View>
  );
}
