import { monogramOfBuild } from '../../../core/profiles/monogram';
import { t } from '../../utils/i18n';
import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { PictureTile } from './PictureTile';

const COVER = { width: '100%', aspectRatio: 1, borderRadius: 18 };

export function BuildTile({ build }) {
  const { character, series, percent, coverPath, coverKey } = build;
  return (
    <View className="grow rounded-card border-thick border-line bg-card p-1.5">
      <PictureTile
        path={coverPath}
        imageKey={coverKey}
        monogram={monogramOfBuild(build)}
        letterSize={44}
        style={COVER}
      />
      <View className="grow px-2 py-2">
        <Text variant="strong">{character}</Text>
        {Boolean(series) && (
          <Text variant="small" tone="quiet">
            {series}
          </Text>
        )}
      </View>
      <View className="gap-1 px-2 pb-1.5">
        <View className="h-2 overflow-hidden rounded-full bg-chip">
          <View style={{ width: `${percent}%` }}>
            <Gradient className="h-2 rounded-full" />
          </View>
        </View>
        <Text variant="small" tone="quiet">
          {t('profile.percentDone', { percent })}
        </Text>
      </View>
    </View>
  );
}
