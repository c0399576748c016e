import { usePictureUri } from '../../hooks/usePictureUri';
import { serverUrl } from '../../store/api';
import { FillImage } from '../Picture/FillImage';
import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';
import { View } from '../ui/View';

/** A picture by its public `path` or its key, over a monogram that shows until it has loaded. */
export function PictureTile({ path, imageKey, monogram, letterSize, style }) {
  const stored = usePictureUri(imageKey, { thumb: true, enabled: !path });
  const uri = path ? serverUrl + path : stored.uri;
  return (
    <View aria-hidden className="overflow-hidden" style={style}>
      <Gradient name={monogram.tint} className="flex-1 items-center justify-center">
        <Text
          variant="name"
          tone="on-accent"
          allowFontScaling={false}
          style={{ fontSize: letterSize, lineHeight: letterSize * 1.5 }}>
          {monogram.letter}
        </Text>
      </Gradient>
      {Boolean(uri) && <FillImage uri={uri} recyclingKey={uri} />}
    </View>
  );
}
