import { shortLink } from '../../../core/profiles/links';
import { describeSocial } from '../../../core/profiles/socials';
import { socialIcon } from '../../constants/socialIcons';
import { t } from '../../utils/i18n';
import { Avatar } from '../People/Avatar';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { LinkCode } from './LinkCode';

const SOCIALS_THAT_FIT = 3;

function Line({ variant = 'smallStrong', ...props }) {
  return (
    <Text
      variant={variant}
      tone="on-accent"
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
    />
  );
}

/** Mostly white, to spare ink and to leave room for a note. */
export function BusinessCard({ user }) {
  return (
    <View className="flex-1 flex-row bg-paper">
      <View className="flex-1 justify-center py-3 pl-5 pr-3">
        <Avatar person={user} size={52} />
        <Line
          variant={user.displayName.length > 16 ? 'strong' : 'name'}
          numberOfLines={3}
          className="mt-2">
          {user.displayName}
        </Line>
        <Line variant="small" className="mb-2">
          {t('profile.username', { username: user.username })}
        </Line>
        {user.socials
          .slice(0, SOCIALS_THAT_FIT)
          .map(describeSocial)
          .map(({ network, label }, index) => (
            <View key={index} className="flex-row items-center gap-1.5">
              <Icon name={socialIcon(network)} size={13} tone="on-accent" />
              <Line className="shrink">{label}</Line>
            </View>
          ))}
      </View>
      <Gradient name="sunset" className="w-[216px] items-center justify-center gap-2 px-3">
        <Line variant="label">{t('profile.card.invitation')}</Line>
        <LinkCode link={user.shareUrl} size={180} />
        <Line variant="tiny" numberOfLines={2} className="text-center">
          {shortLink(user.shareUrl)}
        </Line>
      </Gradient>
    </View>
  );
}
