import { t } from '../../utils/i18n';
import { Avatar } from '../People/Avatar';
import { Text } from '../ui/Text';

/** Avatar, name and username, centred, for a stitched card. */
export function NamePlate({ person, avatarSize, variant = 'title', ...text }) {
  return (
    <>
      <Avatar person={person} size={avatarSize} rim={avatarSize > 80 ? 4 : 3} />
      <Text
        role="heading"
        aria-level={2}
        variant={variant}
        tone="on-accent"
        className="mt-2 max-w-full text-center"
        {...text}>
        {person.displayName}
      </Text>
      {Boolean(person.username) && (
        <Text variant="strong" tone="on-accent" className="max-w-full text-center" {...text}>
          {t('profile.username', { username: person.username })}
        </Text>
      )}
    </>
  );
}
