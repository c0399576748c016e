import { useSafeAreaInsets } from '../../device/safeArea';
import { KeyboardAvoidingView, View } from './View';

/** A page clear of the status bar and keyboard. In a tab, the tab bar covers the home bar. */
export function Screen({ header, footer, inTab, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${footer ? 'bg-card' : 'bg-page'}`}
      style={{ paddingBottom: inTab ? 0 : bottom, paddingLeft: left, paddingRight: right }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-page" style={{ paddingTop: top }}>
          {header}
          <View className="flex-1">{children}</View>
        </View>
        {footer && <View className="gap-2 border-t border-line px-4 py-2.5">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
