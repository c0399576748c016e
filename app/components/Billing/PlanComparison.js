import { FREE_LIMITS, SUBSCRIBER_LIMITS } from '../../../core/plans';
import { t } from '../../utils/i18n';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export const LIMIT_FIGURES = {
  projects: FREE_LIMITS.activeProjects,
  events: FREE_LIMITS.goingEvents,
  freeMegabytes: FREE_LIMITS.storageBytes / 1e6,
  gigabytes: SUBSCRIBER_LIMITS.storageBytes / 1e9,
};
export const BENEFIT_ICONS = {
  projects: 'folder',
  events: 'map-pin',
  storage: 'image',
  social: 'users',
};

/** What subscribing gives, beside what is free. The limit that was just met stands out. */
export function PlanComparison({ reason }) {
  return (
    <Card small>
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <View
          key={name}
          className={`flex-row items-center gap-3 rounded-control px-2 py-1.5 ${name === reason ? 'bg-soft' : 'bg-card'}`}>
          <Icon name={icon} tone="accent-ink" />
          <View className="flex-1">
            <Text variant="strong">{t(`billing.${name}.benefit`, LIMIT_FIGURES)}</Text>
            <Text variant="small" tone="quiet">
              {t(`billing.${name}.free`, LIMIT_FIGURES)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
