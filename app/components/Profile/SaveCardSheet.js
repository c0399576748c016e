import { useRef, useState } from 'react';
import { shortLink } from '../../../core/profiles/links';
import { shareFile } from '../../device/share';
import { useArtworkExport } from '../../hooks/useArtworkExport';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { PillTabs } from '../ui/PillTabs';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { Easel } from './Easel';
import { LinkCode } from './LinkCode';
import { NamePlate } from './NamePlate';
import { StitchedCard } from './StitchedCard';

// A lock screen keeps its top for the clock and its foot for the shortcuts.
const FORMATS = {
  lockScreen: { width: 390, height: 844, code: 290, room: 'pb-28 pt-64' },
  post: { width: 400, height: 500, code: 264, room: 'py-5' },
};

function Poster({ user, format }) {
  return (
    <StitchedCard className={`flex-1 justify-center px-7 ${format.room}`}>
      <NamePlate person={user} avatarSize={60} numberOfLines={2} allowFontScaling={false} />
      <View className="my-3">
        <LinkCode link={user.shareUrl} size={format.code} />
      </View>
      <Text variant="smallStrong" tone="on-accent" allowFontScaling={false} className="text-center">
        {shortLink(user.shareUrl)}
      </Text>
    </StitchedCard>
  );
}

export function SaveCardSheet({ user, onClose }) {
  const [chosen, choose] = useState('lockScreen');
  const artwork = useRef(null);
  const saving = useArtworkExport(artwork, onClose, (bytes) =>
    shareFile({ name: `${user.username}-card.png`, bytes, mimeType: 'image/png' })
  );
  const format = FORMATS[chosen];
  const tabs = Object.keys(FORMATS).map((value) => ({ value, title: t(`profile.card.${value}`) }));
  const footer = (
    <Button
      icon="download"
      title={t('profile.card.saveImage')}
      busy={saving.isPending}
      onPress={() => saving.mutate()}
    />
  );
  return (
    <Sheet title={t('profile.code.saveCard')} footer={footer} onClose={onClose}>
      <PillTabs tabs={tabs} value={chosen} onChange={choose} />
      <Easel ref={artwork} width={format.width} height={format.height}>
        <Poster user={user} format={format} />
      </Easel>
      <Text variant="small" tone="quiet" className="text-center">
        {t(`profile.card.${chosen}Hint`)}
      </Text>
    </Sheet>
  );
}
