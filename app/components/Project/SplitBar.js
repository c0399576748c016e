import { shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { View } from '../ui/View';

/** Solid for what is spent and pale for what is still to pay. A `notch` marks an amount on it. */
export function SplitBar({ spent, toPay, scale, notch, isOver, currency, className = 'h-2.5' }) {
  const share = (mils) => `${scale > 0 ? (mils * 100) / scale : 0}%`;
  const fill = isOver ? 'bg-danger-fill' : 'bg-accent';
  return (
    <View
      accessible
      role="img"
      aria-label={t(isOver ? 'spending.barOver' : 'spending.bar', {
        spent: shortMoney(spent, currency),
        toPay: shortMoney(toPay, currency),
      })}
      className={`flex-row overflow-hidden rounded-full ${className}`}>
      <View className={fill} style={{ width: share(spent) }} />
      <View className={`opacity-40 ${fill}`} style={{ width: share(toPay) }} />
      {notch !== undefined && (
        <View className="absolute h-full w-0.5 bg-ink" style={{ left: share(notch) }} />
      )}
    </View>
  );
}
