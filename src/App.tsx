import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorState } from './components/ErrorState';
import { Screen } from './components/Screen';
import { getErrorMessage } from './domain/AppError';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './services/AppDependencies';
import { createServices } from './services/createServices';
import { ServicesProvider, useServices } from './state/ServicesProvider';
import { useShop } from './state/useShop';
import { useStartup } from './state/useStartup';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';
import { useAppFonts } from './theme/useAppFonts';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const services = useMemo(() => createServices(dependencies), [dependencies]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <ShopThemeProvider>
            <AppContent />
          </ShopThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ShopThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useShop(({ business }) => business?.appearance ?? 'dark');
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

function AppContent(): ReactElement | null {
  const startup = useStartup(useServices());
  const areFontsReady = useAppFonts();
  const { scheme } = useTheme();
  if (!areFontsReady || startup.status === 'loading') return null;

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {startup.status === 'ready' ? (
        <RootNavigator />
      ) : (
        <Screen>
          <ErrorState text={getErrorMessage(startup.error)} />
        </Screen>
      )}
    </>
  );
}
