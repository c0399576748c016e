import { stash } from '../../store/stash';
import { syncNow } from '../../store/sync';
import { t } from '../../utils/i18n';
import { tintOf } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { useSyncSummary } from './useSyncSummary';

const RETRIES = {
  storage: () => stash.shelf().flush(),
  offline: () => syncNow(),
  failing: () => syncNow(),
};

export function SyncStatusCard() {
  const { phase, icon, tone, title, text, progress } = useSyncSummary();
  return (
    <Card className="mb-3 gap-3">
      <View role="status" className="flex-row items-center gap-3">
        <View className={`rounded-control p-3 ${tintOf(tone)}`}>
          <Icon name={icon} tone={tone} />
        </View>
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="quiet">
            {text}
          </Text>
        </View>
      </View>
      {progress && (
        <View aria-hidden className="h-2 overflow-hidden rounded-full bg-chip">
          <View
            className="h-2 rounded-full bg-accent"
            style={{ width: `${(100 * progress.done) / progress.total}%` }}
          />
        </View>
      )}
      {RETRIES[phase] && (
        <Button
          small
          kind="outline"
          icon="refresh-cw"
          title={t('common.retry')}
          onPress={RETRIES[phase]}
        />
      )}
    </Card>
  );
}
