import { money } from '../../utils/format';
import { SplitBar } from '../Project/SplitBar';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { shareName } from './shareName';

/** One bar of a chart by piece or by project, drawn against the dearest (`scale`). */
export function ShareBar({ by, share, scale, currency, onOpen }) {
  return (
    <Card small className="mb-2 gap-2" onPress={() => onOpen(by, share.key)}>
      <View className="flex-row gap-3">
        <Text variant="smallStrong" numberOfLines={2} className="flex-1">
          {shareName(by, share.key, share.example)}
        </Text>
        <Text variant="smallStrong">{money(share.forecast, currency)}</Text>
      </View>
      <SplitBar spent={share.spent} toPay={share.toPay} scale={scale} currency={currency} />
    </Card>
  );
}
