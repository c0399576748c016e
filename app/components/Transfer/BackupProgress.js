import { percentOf } from '../../../core/progress';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Ring } from '../ui/Ring';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export function BackupProgress({ work: { job, done, total }, onStop }) {
  const title = t(`transfer.backup.working.${job}`);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <Ring percent={percentOf(done, total)} label={title} size={64} />
        <View className="flex-1">
          <Text variant="name">{title}</Text>
          <Text variant="small" tone="quiet">
            {total > 0
              ? t('transfer.backup.pictureOf', { number: done + 1, total })
              : t('transfer.backup.keepOpen')}
          </Text>
        </View>
      </View>
      {total > 0 && <Button kind="outline" title={t('transfer.backup.stop')} onPress={onStop} />}
    </Card>
  );
}
