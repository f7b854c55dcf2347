import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { isSignInRequired } from '../domain/business';
import { ManagerGuard } from '../screens/shared/ManagerGuard';
import { useShop } from '../state/useShop';
import { useTheme } from '../theme/ThemeProvider';
import type { RouteName, RouteParameters } from './routes';
import type { ScreenDefinitions } from './screenDefinition';
import { CATALOGUE_SCREENS } from './screens/catalogueScreens';
import { HELP_SCREENS } from './screens/helpScreens';
import { HISTORY_SCREENS } from './screens/historyScreens';
import { LOCKED_SCREENS } from './screens/lockedScreens';
import { PAYMENT_SCREENS } from './screens/paymentScreens';
import { REPORT_SCREENS } from './screens/reportScreens';
import { SELLING_SCREENS } from './screens/sellingScreens';
import { SETTINGS_SCREENS } from './screens/settingsScreens';
import { SETUP_SCREENS } from './screens/setupScreens';
import { SHIFT_SCREENS } from './screens/shiftScreens';
import { STAFF_SCREENS } from './screens/staffScreens';
import { TERMINAL_SCREENS } from './screens/terminalScreens';

type AppMode = 'setup' | 'locked' | 'signedIn';

const Stack = createNativeStackNavigator<RouteParameters>();

const SCREENS_BY_MODE: Record<AppMode, ScreenDefinitions> = {
  setup: SETUP_SCREENS,
  locked: LOCKED_SCREENS,
  signedIn: {
    ...SELLING_SCREENS,
    ...PAYMENT_SCREENS,
    ...HISTORY_SCREENS,
    ...SHIFT_SCREENS,
    ...REPORT_SCREENS,
    ...CATALOGUE_SCREENS,
    ...SETTINGS_SCREENS,
    ...TERMINAL_SCREENS,
    ...STAFF_SCREENS,
    ...HELP_SCREENS,
  },
};

/** A change of mode discards the stack, so no signed-in screen or sheet outlives the lock. */
export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const mode = useShop(({ business, session }): AppMode => {
    if (isSignInRequired(business) && !session) return 'locked';
    return business?.setupStep === 'done' ? 'signedIn' : 'setup';
  });
  const hasShift = useShop(({ session }) => Boolean(session?.shiftId));
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const initialRouteNames: Record<AppMode, RouteName> = {
    setup: 'Welcome',
    locked: 'PinLogin',
    signedIn: hasShift ? 'Sell' : 'OpenShift',
  };

  return (
    <NavigationContainer
      key={mode}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: () => 'Tillway' }}
    >
      <Stack.Navigator
        initialRouteName={initialRouteNames[mode]}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(SCREENS_BY_MODE[mode]).map(
          ([name, { component, options, isManagerOnly }]) => (
            <Stack.Screen
              key={name}
              name={name as RouteName}
              component={component as ComponentType}
              options={options}
              layout={
                isManagerOnly
                  ? ({ children }) => <ManagerGuard>{children}</ManagerGuard>
                  : undefined
              }
            />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
