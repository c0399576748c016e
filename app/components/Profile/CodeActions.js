import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

export function ReachNote({ isLocal }) {
  if (isLocal) return <Notice tone="warn" icon="home" text={t('profile.code.local')} />;
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="wifi-off" size={14} tone="quiet" />
      <Text variant="small" tone="quiet" className="shrink">
        {t('profile.code.worksOffline')}
      </Text>
    </View>
  );
}

const LESSER = { small: true, kind: 'outline', className: 'grow' };

export function CodeActions({ link, onSaveCard, onPrint }) {
  return (
    <View className="gap-2">
      <Button icon="share-2" title={t('profile.code.share')} onPress={link.share} />
      <View className="flex-row flex-wrap gap-2">
        <Button {...LESSER} icon="copy" title={t('profile.code.copy')} onPress={link.copy} />
        <Button {...LESSER} icon="image" title={t('profile.code.saveCard')} onPress={onSaveCard} />
        <Button {...LESSER} icon="printer" title={t('profile.code.print')} onPress={onPrint} />
      </View>
      <Button
        small
        kind="plain"
        title={t('profile.link.manage')}
        busy={link.isChanging}
        onPress={link.manage}
      />
    </View>
  );
}
