import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BackgroundWork } from './components/BackgroundWork';
import { CrashNet } from './components/ui/CrashNet';
import { GestureRoot } from './components/ui/GestureRoot';
import { ToastHost } from './components/ui/toasts';
import { RootStack } from './navigation/RootStack';
import { launch } from './store/launch';
import { usePreferences } from './store/preferences';
import { queryClient } from './store/queryClient';
import { ThemeProvider } from './theme/ThemeProvider';
import { afterPaint } from './utils/afterPaint';

SplashScreen.preventAutoHideAsync();

/** The screens, and once the first is painted, whatever can wait for it. */
function Shell() {
  const [isPainted, setPainted] = useState(false);
  const theme = usePreferences((preferences) => preferences.theme);
  const awaitPaint = useCallback(() => afterPaint(() => setPainted(true)), []);
  return (
    <ThemeProvider choice={theme}>
      <View className="flex-1 bg-chip">
        <View className="w-full max-w-column flex-1 self-center overflow-hidden bg-page">
          <CrashNet>
            <RootStack onReady={awaitPaint} />
          </CrashNet>
          {isPainted && <ToastHost />}
        </View>
      </View>
      {isPainted && <BackgroundWork />}
    </ThemeProvider>
  );
}

export default function App() {
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    launch().then(() => {
      setOpen(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>{isOpen && <Shell />}</QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
