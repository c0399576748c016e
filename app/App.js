import './global.css';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './components/ui/GestureRoot';
import { Shell } from './Shell';
import { launch } from './start/launch';

SplashScreen.preventAutoHideAsync();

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
        {isOpen && <Shell />}
      </SafeAreaProvider>
    </GestureRoot>
  );
}
