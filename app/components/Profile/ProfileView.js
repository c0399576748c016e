import { t } from '../../utils/i18n';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { BuildTile } from './BuildTile';
import { NamePlate } from './NamePlate';
import { SocialLink } from './SocialLink';
import { StitchedCard } from './StitchedCard';

/** A profile exactly as others see it. Children are the buttons under the card. */
export function ProfileView({ profile, children }) {
  const { bio, socials, showcase } = profile;
  return (
    <View className="gap-3">
      <StitchedCard className="rounded-panel px-7 py-8">
        <NamePlate person={profile} avatarSize={96} />
        {Boolean(bio) && (
          <Text tone="on-accent" className="mt-3 max-w-full text-center">
            {bio}
          </Text>
        )}
      </StitchedCard>
      {children}
      {socials.length > 0 && (
        <View>
          <SectionTitle title={t('profile.socials')} />
          <View className="gap-2">
            {socials.map((social, index) => (
              <SocialLink key={index} social={social} />
            ))}
          </View>
        </View>
      )}
      {showcase.length > 0 && (
        <View>
          <SectionTitle title={t('profile.builds')} />
          <View className="-m-[5px] flex-row flex-wrap">
            {showcase.map((build, index) => (
              <View key={index} className="w-1/2 p-[5px]">
                <BuildTile build={build} />
              </View>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
