import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { DialogHost } from '../components/ui/dialogs';
import { useSession } from '../store/session';
import { useTheme } from '../theme/ThemeProvider';
import { t } from '../utils/i18n';
import { LaterScreen } from './LaterScreen';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigationRef';
import { createStack } from './navigators';
import { routes } from './routes';

const Stack = createStack();
const PAGE = { headerShown: false };
// "Contained" keeps toasts above the sheet on iOS.
const SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
// A reminder for one task, tapped while another is open, opens above it and loses no typing.
const subjectOf = ({ params }) => params?.taskId ?? params?.projectId;
const BROWSER_TITLE = { formatter: () => t('common.appName') };

export const RootStack = memo(function RootStack({ onReady }) {
  const { isDark, colors } = useTheme();
  const isNew = useSession((session) => session.status === 'welcome');
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [isDark, colors]
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={BROWSER_TITLE}
      onReady={onReady}>
      <Stack.Navigator screenOptions={PAGE}>
        <Stack.Screen name="Main" component={MainTabs} />
        {routes
          .filter((route) => route.beforeWelcome || !isNew)
          .map(({ name, sheet }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={LaterScreen}
              getId={subjectOf}
              options={sheet && SHEET}
            />
          ))}
      </Stack.Navigator>
      <DialogHost />
    </NavigationContainer>
  );
});
