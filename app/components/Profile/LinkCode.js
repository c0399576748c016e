import { create } from 'qrcode';
import { memo, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { shortLink } from '../../../core/profiles/links';
import { fixedColors } from '../../../core/theme/palette';
import { t } from '../../utils/i18n';
import { View } from '../ui/View';

const CORRECTION = 'M';
const MARGIN_MODULES = 4;
// Keeps the tile's round corners clear of the margin.
const CORNER_ROOM = 6;

/** A link as a QR code on a white tile of at most `size`: the same in both themes. */
export const LinkCode = memo(function LinkCode({ link, size }) {
  const modules = useMemo(
    () => create(link, { errorCorrectionLevel: CORRECTION }).modules.size,
    [link]
  );
  const across = modules + 2 * MARGIN_MODULES;
  // A whole number of pixels for each module leaves no grey seams between the rows.
  const density = PixelRatio.get();
  const side = (Math.floor(((size - 2 * CORNER_ROOM) * density) / across) * across) / density;
  return (
    <View
      accessible
      role="img"
      aria-label={t('profile.code.picture', { link: shortLink(link) })}
      className="rounded-row bg-paper"
      style={{ padding: CORNER_ROOM }}>
      <QRCode
        value={link}
        size={side}
        ecl={CORRECTION}
        quietZone={(side * MARGIN_MODULES) / modules}
        color={fixedColors.black}
        backgroundColor={fixedColors.paper}
      />
    </View>
  );
});
