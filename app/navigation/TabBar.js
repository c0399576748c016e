import { CountDot } from '../components/ui/Badge';
import { Icon } from '../components/ui/Icon';
import { Tap } from '../components/ui/Tap';
import { Text } from '../components/ui/Text';
import { View } from '../components/ui/View';
import { useSafeAreaInsets } from '../device/safeArea';
import { useInvitations } from '../hooks/useEvents';
import { useFriends } from '../hooks/useFriends';
import { useSession } from '../store/session';
import { t } from '../utils/i18n';

const ICONS = {
  Home: 'home',
  Projects: 'folder',
  Calendar: 'calendar',
  Events: 'map-pin',
  Friends: 'users',
};

const Requests = () => <CountDot count={useFriends().circle.incoming.length} />;
const Invitations = () => <CountDot count={useInvitations().length} />;
const WAITING = { Friends: Requests, Events: Invitations };

export function TabBar({ state, navigation }) {
  const { bottom } = useSafeAreaInsets();
  const hasAccount = useSession((session) => Boolean(session.user));
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card px-1"
      style={{ paddingBottom: bottom }}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'accent-ink' : 'quiet';
        const Waiting = hasAccount && WAITING[name];
        const title = t(`common.tabs.${name}`);
        return (
          <Tap
            key={key}
            role="tab"
            label={title}
            aria-selected={selected}
            className="flex-1 items-center gap-0.5 py-1.5"
            onPress={() => navigation.navigate(name)}>
            <View className={`rounded-full px-4 py-1 ${selected ? 'bg-soft' : ''}`}>
              <Icon name={ICONS[name]} size={21} tone={tone} />
              {Waiting && <Waiting />}
            </View>
            <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
