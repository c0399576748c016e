import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BackgroundWork } from './components/BackgroundWork';
import { CrashNet } from './components/ui/CrashNet';
import { GestureRoot } from './components/ui/GestureRoot';
import { ToastHost } from './components/ui/toasts';
import { RootStack } from './navigation/RootStack';
import { openPreferences, usePreferences } from './store/preferences';
import { queryClient } from './store/queryClient';
import { openSession } from './store/session';
import { openStash } from './store/stash';
import { fonts } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

SplashScreen.preventAutoHideAsync();

// Each part reports its own failure, and a missing font must not keep the plans from showing.
const open = () =>
  Promise.allSettled([loadAsync(fonts), openPreferences(), openSession().finally(openStash)]);

export default function App() {
  const [isOpen, setOpen] = useState(false);
  const [canNavigate, setCanNavigate] = useState(false);
  const theme = usePreferences((preferences) => preferences.theme);

  useEffect(() => {
    open().then(() => {
      setOpen(true);
      SplashScreen.hide();
    });
  }, []);

  if (!isOpen) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider choice={theme}>
            <View className="flex-1 bg-chip">
              <View className="w-full max-w-column flex-1 self-center overflow-hidden bg-page">
                <CrashNet>
                  <RootStack onReady={() => setCanNavigate(true)} />
                </CrashNet>
                <ToastHost />
              </View>
            </View>
            {canNavigate && <BackgroundWork />}
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
