import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { t } from '../../utils/i18n';
import { Gradient } from './Gradient';
import { Tap } from './Tap';
import { Text } from './Text';

const READING_MS = 4000;
const DECIDING_MS = 7000;
const ABOVE_BARS = 84;

// A cheer and a note share the one toast, so that an achievement never takes away an Undo.
let showing = {};

/** How much room the toast takes, so that a floating button can rise above it. */
export const useToastHeight = create(() => 0);
const measure = ({ nativeEvent }) => useToastHeight.setState(nativeEvent.layout.height, true);

export const hideToast = () => Toast.hide();

function present(part) {
  showing = { ...showing, ...part };
  Toast.show({
    type: 'planner',
    props: showing,
    visibilityTime: showing.note?.actions.length ? DECIDING_MS : READING_MS,
    onHide: () => (showing = {}),
  });
}

/** Each action is `{ title, onPress }`. */
export function showToast(text, ...actions) {
  AccessibilityInfo.announceForAccessibility(text);
  present({ note: { text, actions: actions.filter(Boolean) } });
}

export const undoing = (undo) => ({ title: t('common.undo'), onPress: undo });
export const showUndo = (text, undo) => showToast(text, undoing(undo));

/** A celebration: `{ title, text, art }`, where `art` is an element. */
export function showCheer(cheer) {
  AccessibilityInfo.announceForAccessibility(`${cheer.title}. ${cheer.text}`);
  present({ cheer });
}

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
    <View role="status" className="w-full max-w-column gap-2 px-4" onLayout={measure}>
      {isVisible && cheer && <Cheer {...cheer} />}
      {isVisible && note && <Note {...note} />}
    </View>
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

export function ToastHost() {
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
