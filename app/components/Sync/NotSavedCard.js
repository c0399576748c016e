import { useStash } from '../../hooks/useStash';
import { moment } from '../../utils/format';
import { t } from '../../utils/i18n';
import { StoredImage } from '../Picture/StoredImage';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { actionsFor } from './notSavedActions';
import { differencesOf, explanationOf, titleOf } from './notSavedText';

const THUMB = { width: 56, height: 56, borderRadius: 14 };
const TONES = {
  replaced: 'accent-ink',
  archived: 'quiet',
  refused: 'warn',
  image: 'warn',
  damaged: 'danger',
};

function Differences({ note }) {
  const current = useStash((stash) => stash.get(note.kind, note.record.id));
  const differences = differencesOf(note, current);
  if (differences.length === 0) return null;
  return (
    <View className="gap-2 rounded-control bg-chip p-3">
      {differences.map(({ label, kept, now }) => (
        <View key={label}>
          <Text variant="label" tone="quiet">
            {label}
          </Text>
          <Text selectable variant="smallStrong">
            {kept}
          </Text>
          {Boolean(now) && (
            <Text variant="small" tone="quiet" numberOfLines={3}>
              {t('sync.now', { value: now })}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

export function NotSavedCard({ item }) {
  // Its buttons depend on which projects exist.
  useStash((stash) => stash.list('project'));
  const name = titleOf(item);
  const hasTyping = Boolean(item.record) && !item.deleted && item.reason !== 'archived';
  return (
    <Card className="mb-3 gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge text={t(`sync.reasons.${item.reason}`)} tone={TONES[item.reason]} />
        {Boolean(item.at) && (
          <Text variant="small" tone="quiet">
            {moment(item.record?.updatedAt ?? item.at)}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-3">
        {Boolean(item.imageKey) && <StoredImage thumb imageKey={item.imageKey} style={THUMB} />}
        <View className="flex-1">
          <Text variant="name">{name}</Text>
          <Text variant="small" tone="quiet">
            {explanationOf(item)}
          </Text>
        </View>
      </View>
      {hasTyping && <Differences note={item} />}
      <View className="mt-1 flex-row flex-wrap gap-2">
        {actionsFor(item).map(({ title, onPress }, index) => (
          <Button
            key={title}
            small
            kind={index === 0 ? 'primary' : 'outline'}
            className="grow"
            title={title}
            label={t('sync.actionOn', { title, name })}
            onPress={onPress}
          />
        ))}
      </View>
    </Card>
  );
}
