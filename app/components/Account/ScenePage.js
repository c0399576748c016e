import { useId, useMemo } from 'react';
import { useSafeAreaInsets } from '../../device/safeArea';
import { useTheme } from '../../theme/ThemeProvider';
import { welcomeScene } from '../../theme/welcomeScene';
import { SvgXml } from '../ui/svg';
import { KeyboardAvoidingView, ScrollView, View } from '../ui/View';

const FILL = { flex: 1 };

/** A panel at the foot of a full-bleed picture, which gives way to the keyboard and large text. */
export function ScenePage({ corner, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const { isDark } = useTheme();
  const id = useId();
  const scene = useMemo(() => welcomeScene(isDark, id), [isDark, id]);
  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerClassName="grow">
          <View className="grow" style={{ minHeight: top + 104 }}>
            <View aria-hidden className="absolute inset-0">
              <SvgXml xml={scene} width="100%" height="100%" />
            </View>
            <View className="flex-row px-3.5" style={{ paddingTop: top + 12 }}>
              {corner}
            </View>
          </View>
          <View
            className="-mt-8 gap-4 rounded-t-panel bg-page px-6 pt-7"
            style={{ paddingBottom: bottom + 16 }}>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
