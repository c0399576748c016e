import { View } from 'react-native';
import { CountDot } from '../components/ui/Badge';
import { Icon } from '../components/ui/Icon';
import { Tap } from '../components/ui/Tap';
import { Text } from '../components/ui/Text';
import { useInvitations } from '../hooks/useEvents';
import { useFriends } from '../hooks/useFriends';
import { t } from '../utils/i18n';

const ICONS = {
  Home: 'home',
  Projects: 'folder',
  Calendar: 'calendar',
  Events: 'map-pin',
  Friends: 'users',
};

export function TabBar({ state, navigation, insets }) {
  const waiting = { Friends: useFriends().circle.incoming.length, Events: useInvitations().length };
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card px-1"
      style={{ paddingBottom: insets.bottom }}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'accent-ink' : 'quiet';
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
              <CountDot count={waiting[name]} />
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
