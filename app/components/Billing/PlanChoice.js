import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export function PlanChoice({ plans, chosen, onChoose }) {
  return (
    <View role="radiogroup" aria-label={t('billing.plans')} className="flex-row flex-wrap gap-3">
      {plans.map(({ id, price }) => {
        const selected = id === chosen.id;
        return (
          <Tap
            key={id}
            role="radio"
            aria-checked={selected}
            className={`grow rounded-row border-2 p-3 ${selected ? 'border-accent-ink bg-soft' : 'border-line bg-card'}`}
            onPress={() => onChoose(id)}>
            <View className="flex-row items-center justify-between gap-2">
              <Text variant="label" tone="quiet">
                {t(`billing.${id}.name`)}
              </Text>
              <Icon
                name={selected ? 'check-circle' : 'circle'}
                size={18}
                tone={selected ? 'accent-ink' : 'control'}
              />
            </View>
            <Text variant="title">{price}</Text>
            <Text variant="small" tone="quiet">
              {t(`billing.${id}.period`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
