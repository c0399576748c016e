import { usePictureUri } from '../../hooks/usePictureUri';
import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { View } from '../ui/View';
import { FillImage } from './FillImage';

/** A picture by its key. Without a `label` it is decoration, and screen readers skip it. */
export function StoredImage({ imageKey, thumb = false, label, fit, style }) {
  const wanted = usePictureUri(imageKey, { thumb });
  // A thumbnail that was seen before stands in while the full picture loads, or cannot.
  const standIn = usePictureUri(imageKey, { thumb: true, enabled: !wanted.uri });
  const uri = wanted.uri ?? standIn.uri;
  const missing = !uri && wanted.missing;
  const access = label
    ? {
        accessible: true,
        role: 'img',
        'aria-label': missing ? t('pictures.missing', { label }) : label,
      }
    : { 'aria-hidden': true };

  return (
    <View {...access} className="items-center justify-center overflow-hidden" style={style}>
      {uri && <FillImage uri={uri} fit={fit} recyclingKey={imageKey} cachePolicy="memory" />}
      {missing && <Icon name="cloud-off" tone="control" />}
    </View>
  );
}
