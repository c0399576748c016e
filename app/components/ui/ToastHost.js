import { useEffect, useState } from 'react';
import { Keyboard, Platform, View as MeasuredView } from 'react-native';
import Toast from 'react-native-toast-message';
import { useSafeAreaInsets } from '../../device/safeArea';
import { classProps } from '../../theme/styling';
import { Gradient } from './Gradient';
import { Tap } from './Tap';
import { Text } from './Text';
import { hideToast, useToast, useToastHeight } from './toasts';
import { View } from './View';

const READING_MS = 4000;
const DECIDING_MS = 7000;
const ABOVE_BARS = 84;

const measure = ({ nativeEvent }) => useToastHeight.setState(nativeEvent.layout.height, true);

function Cheer({ title, text, art }) {
  return (
    <Gradient name="sunset" className="flex-row items-center gap-3 rounded-row px-4 py-2.5">
      {art}
      <View className="flex-1">
        <Text variant="strong" tone="on-accent">
          {title}
        </Text>
        <Text variant="small" tone="on-accent">
          {text}
        </Text>
      </View>
    </Gradient>
  );
}

function Note({ text, actions }) {
  const act = (action) => {
    hideToast();
    action.onPress();
  };
  return (
    <View className="min-h-12 flex-row items-center rounded-row bg-ink pl-4 pr-1">
      <Text variant="small" tone="page" numberOfLines={4} className="flex-1 py-2.5 pr-3">
        {text}
      </Text>
      {actions.map((action) => (
        <Tap key={action.title} className="justify-center px-3" onPress={() => act(action)}>
          <Text variant="strong" tone="page" className="underline">
            {action.title}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const LAYOUTS = {
  planner: ({ isVisible, props: { cheer, note } }) => (
    <MeasuredView
      role="status"
      {...classProps('w-full max-w-column gap-2 px-4')}
      onLayout={measure}>
      {isVisible && cheer && <Cheer {...cheer} />}
      {isVisible && note && <Note {...note} />}
    </MeasuredView>
  ),
};

// The library lifts a toast above the keyboard only on iOS.
function useAndroidKeyboardHeight() {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

const isEmpty = ({ cheer, note }) => !cheer && !note;

function present(toast, before = {}) {
  const visibilityTime = toast.note?.actions.length ? DECIDING_MS : READING_MS;
  if (!isEmpty(toast))
    Toast.show({ type: 'planner', props: toast, visibilityTime, onHide: hideToast });
  else if (!isEmpty(before)) Toast.hide();
}

export function ToastHost() {
  useEffect(() => {
    present(useToast.getState());
    return useToast.subscribe(present);
  }, []);
  const { bottom } = useSafeAreaInsets();
  const keyboard = useAndroidKeyboardHeight();
  return (
    <Toast
      config={LAYOUTS}
      type="planner"
      position="bottom"
      bottomOffset={bottom + keyboard + ABOVE_BARS}
      keyboardOffset={0}
    />
  );
}
