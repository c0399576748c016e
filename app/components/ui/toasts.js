import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { t } from '../../utils/i18n';

/** A `cheer` and a `note` share the one toast, so that an achievement never takes away an Undo. */
export const useToast = create(() => ({}));

/** How much room the toast takes, so that a floating button can rise above it. */
export const useToastHeight = create(() => 0);

export const hideToast = () => useToast.setState({}, true);

/** Each action is `{ title, onPress }`. */
export function showToast(text, ...actions) {
  AccessibilityInfo.announceForAccessibility(text);
  useToast.setState({ note: { text, actions: actions.filter(Boolean) } });
}

export const undoing = (undo) => ({ title: t('common.undo'), onPress: undo });
export const showUndo = (text, undo) => showToast(text, undoing(undo));

/** A celebration: `{ title, text, art }`, where `art` is an element. */
export function showCheer(cheer) {
  AccessibilityInfo.announceForAccessibility(`${cheer.title}. ${cheer.text}`);
  useToast.setState({ cheer });
}
