import { useNavigation } from '@react-navigation/native';
import { useSession } from '../store/session';
import { t } from '../utils/i18n';
import { Avatar } from './People/Avatar';
import { SyncIndicator } from './Sync/SyncIndicator';
import { HeaderBar } from './ui/Header';
import { Tap } from './ui/Tap';
import { Text } from './ui/Text';

/** A tab's title, its own buttons, and the avatar that opens Profile. */
export function TabHeader({ title, children }) {
  const navigation = useNavigation();
  const user = useSession((session) => session.user);
  return (
    <HeaderBar>
      {Boolean(title) && (
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
          className="flex-1 pl-0.5">
          {title}
        </Text>
      )}
      {children}
      <SyncIndicator />
      <Tap
        label={t('common.profile')}
        className="items-center justify-center"
        onPress={() => navigation.navigate('Profile')}>
        <Avatar person={user} size={44} />
      </Tap>
    </HeaderBar>
  );
}
