import { useDeferredValue } from 'react';
import { AchievementGrid } from '../components/Achievement/AchievementGrid';
import { GuestProfile, OwnProfile } from '../components/Profile/OwnProfile';
import { ProfileMenu } from '../components/Profile/ProfileMenu';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { Scroll } from '../components/ui/Scroll';
import { refreshUser, useSession } from '../store/session';
import { t } from '../utils/i18n';

export function ProfileScreen({ navigation }) {
  const user = useSession((session) => session.user);
  // The 42 badges start below the fold, so the screen opens without waiting for them.
  const isSettled = useDeferredValue(true, false);
  const header = (
    <Header title={t('profile.title')}>
      {user && (
        <IconButton
          icon="edit-2"
          label={t('profile.edit')}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
      )}
    </Header>
  );
  return (
    <Screen header={header}>
      <Scroll onRefresh={refreshUser}>
        {user ? <OwnProfile user={user} /> : <GuestProfile />}
        <ProfileMenu />
        {isSettled && <AchievementGrid />}
      </Scroll>
    </Screen>
  );
}
