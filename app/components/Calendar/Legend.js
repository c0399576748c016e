import { memo } from 'react';
import { TASK_TYPES } from '../../../core/tasks';
import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { DEADLINE_ICON, EVENT_ICON, TypeDot } from './marks';

function Key({ title, children }) {
  return (
    <View className="flex-row items-center gap-1">
      {children}
      <Text variant="tiny" tone="quiet">
        {title}
      </Text>
    </View>
  );
}

export const Legend = memo(function Legend() {
  return (
    <View
      role="group"
      aria-label={t('calendar.legend')}
      className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 pt-2.5">
      {TASK_TYPES.map((type) => (
        <Key key={type} title={t(`task.type.${type}`)}>
          <TypeDot type={type} />
        </Key>
      ))}
      <Key title={t('calendar.doneDot')}>
        <TypeDot type="other" done />
      </Key>
      <Key title={t('calendar.deadline')}>
        <Icon name={DEADLINE_ICON} size={11} />
      </Key>
      <Key title={t('calendar.event')}>
        <Icon name={EVENT_ICON} size={11} />
      </Key>
    </View>
  );
});
