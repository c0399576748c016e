import { useNavigation } from '@react-navigation/native';
import { countNotSaved } from '../../data/sync/notSaved.js';
import { useStash } from '../../hooks/useStash';
import { percent } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { useSyncSummary } from './useSyncSummary';

function Mark({ label, icon, tone, caption }) {
  const navigation = useNavigation();
  return (
    <Tap
      label={label}
      className="items-center justify-center"
      onPress={() => navigation.navigate('NotSaved')}>
      <Icon name={icon} tone={tone} />
      {Boolean(caption) && (
        <Text variant="tiny" tone={tone} maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      )}
    </Tap>
  );
}

/** A quiet mark for saved, waiting or offline. A guest sees it only when something is wrong. */
export function SyncIndicator() {
  const { phase, icon, tone, title, progress } = useSyncSummary();
  const count = useStash(countNotSaved);
  if (count > 0 && phase !== 'storage') {
    const label = t('sync.withNotSaved', { title, count });
    return <Mark label={label} icon="alert-circle" tone="warn" caption={String(count)} />;
  }
  if (phase === 'guest') return null;
  const caption = progress && percent(Math.floor((100 * progress.done) / progress.total));
  return <Mark label={title} icon={icon} tone={tone} caption={caption} />;
}
