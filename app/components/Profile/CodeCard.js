import { useWindowDimensions } from 'react-native';
import { shortLink } from '../../../core/profiles/links';
import { t } from '../../utils/i18n';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { LinkCode } from './LinkCode';
import { NamePlate } from './NamePlate';
import { StitchedCard } from './StitchedCard';

const MARGINS = 72;
const LARGEST_CODE = 340;

/** The whole code is a button, so that a gloved hand can enlarge it. */
export function CodeCard({ user, onEnlarge }) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - MARGINS, height / 2, LARGEST_CODE);
  return (
    <StitchedCard className="rounded-panel px-5 py-6">
      <NamePlate person={user} avatarSize={60} numberOfLines={2} />
      <Tap label={t('profile.code.enlarge')} className="my-3" onPress={onEnlarge}>
        <LinkCode link={user.shareUrl} size={size} />
      </Tap>
      <Text selectable variant="smallStrong" tone="on-accent" className="max-w-full text-center">
        {shortLink(user.shareUrl)}
      </Text>
    </StitchedCard>
  );
}
