import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { CrashNet } from './components/ui/CrashNet';
import { View } from './components/ui/View';
import { RootStack } from './navigation/RootStack';
import { useLater } from './navigation/useLater';
import { usePreferences } from './store/preferences';
import { queryClient } from './store/queryClient';
import { ThemeProvider } from './theme/ThemeProvider';
import { afterPaint } from './utils/afterPaint';

function LaterWork() {
  const { code } = useLater();
  return (
    code && (
      <>
        <code.ToastHost />
        <code.BackgroundWork />
      </>
    )
  );
}

/** The screens, and once the first is painted, whatever can wait for it. */
export function Shell() {
  const [isPainted, setPainted] = useState(false);
  const theme = usePreferences((preferences) => preferences.theme);
  const awaitPaint = useCallback(() => afterPaint(() => setPainted(true)), []);
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider choice={theme}>
        <View className="flex-1 bg-chip">
          <View className="w-full max-w-column flex-1 self-center overflow-hidden bg-page">
            <CrashNet>
              <RootStack onReady={awaitPaint} />
            </CrashNet>
            {isPainted && <LaterWork />}
          </View>
        </View>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
