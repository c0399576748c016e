import { useNavigation } from '@react-navigation/native';
import { useAccountGate } from '../../hooks/useAccountGate';
import { useShareLink } from '../../hooks/useShareLink';
import { useShowcase } from '../../hooks/useShowcase';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Mascot } from '../ui/Mascot';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { BareProfileNotice } from './BareProfileNotice';
import { ProfileView } from './ProfileView';
import { StitchedCard } from './StitchedCard';

function SharingButtons({ onShare }) {
  const { navigate } = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon="maximize"
        title={t('profile.code.title')}
        className="grow"
        onPress={() => navigate('MyCode')}
      />
      <Button
        kind="outline"
        icon="share-2"
        title={t('profile.code.share')}
        className="grow"
        onPress={onShare}
      />
    </View>
  );
}

export function OwnProfile({ user }) {
  const link = useShareLink();
  const showcase = useShowcase(user.showcaseProjectIds);
  return (
    <ProfileView profile={{ ...user, showcase }}>
      <SharingButtons onShare={link.share} />
      <BareProfileNotice user={user} />
    </ProfileView>
  );
}

export function GuestProfile() {
  const { navigate } = useNavigation();
  const withAccount = useAccountGate();
  return (
    <View className="gap-3">
      <StitchedCard className="gap-2 rounded-panel px-7 py-8">
        <View className="rounded-panel bg-paper p-3">
          <Mascot size={76} />
        </View>
        <Text role="heading" aria-level={2} variant="title" tone="on-accent">
          {t('profile.guest.name')}
        </Text>
        <Text tone="on-accent" className="text-center">
          {t('profile.guest.text')}
        </Text>
        <Button
          kind="outline"
          title={t('profile.guest.action')}
          className="mt-2 self-stretch"
          onPress={() => withAccount()}
        />
      </StitchedCard>
      <SharingButtons onShare={() => withAccount(() => navigate('MyCode'))} />
    </View>
  );
}
