import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { Text } from './Text';

/** A swipe to the left does `action` (`{ title, icon, onPress }`). The other way is iOS's Back. */
export function Swipe({ action, testID, children }) {
  const swipeable = useRef(null);
  const act = () => {
    swipeable.current.close();
    action?.onPress();
  };
  const drawAction = () =>
    action && (
      <View aria-hidden className="w-28 items-center justify-center gap-0.5">
        <Icon name={action.icon} tone="accent-ink" />
        <Text variant="tiny" tone="accent-ink">
          {action.title}
        </Text>
      </View>
    );
  return (
    <Swipeable
      ref={swipeable}
      testID={testID}
      enabled={Boolean(action)}
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      renderRightActions={drawAction}
      onSwipeableWillOpen={act}>
      {children}
    </Swipeable>
  );
}
