import { t } from '../../utils/i18n';
import { Avatar } from '../People/Avatar';
import { Text } from '../ui/Text';

const LONG_NAME = 15;
// Any larger, and names break mid-word and push the QR code off a small screen.
const MAX_SCALE = 1.5;

/** Avatar, name and username, centred, for a stitched card. */
export function NamePlate({ person, avatarSize, ...text }) {
  return (
    <>
      <Avatar person={person} size={avatarSize} rim={avatarSize > 80 ? 4 : 3} />
      <Text
        role="heading"
        aria-level={2}
        variant={person.displayName.length > LONG_NAME ? 'name' : 'title'}
        tone="on-accent"
        maxFontSizeMultiplier={MAX_SCALE}
        className="mt-2 max-w-full text-center"
        {...text}>
        {person.displayName}
      </Text>
      {Boolean(person.username) && (
        <Text
          variant="strong"
          tone="on-accent"
          maxFontSizeMultiplier={MAX_SCALE}
          className="max-w-full text-center"
          {...text}>
          {t('profile.username', { username: person.username })}
        </Text>
      )}
    </>
  );
}
