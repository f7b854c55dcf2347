import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from './navigation/RootNavigator';
import { IdleLockProvider } from './screens/auth/IdleLockProvider';
import { RebuildOverlay } from './screens/recovery/RebuildOverlay';
import { RenderErrorScreen } from './screens/recovery/RenderErrorScreen';
import { StartupFailureScreen } from './screens/recovery/StartupFailureScreen';
import { StorageWarningBar } from './screens/recovery/StorageWarningBar';
import type { AppDependencies } from './services/AppDependencies';
import { createServices } from './services/createServices';
import { ServicesProvider, useServices } from './state/ServicesProvider';
import { useShop } from './state/useShop';
import { useStartup } from './state/useStartup';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';
import { useAppFonts } from './theme/useAppFonts';

void SplashScreen.preventAutoHideAsync();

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
  const isRebuilding = useShop(({ rebuildProgress }) => rebuildProgress !== null);
  const hasContent = areFontsReady && (startup.status !== 'loading' || isRebuilding);

  useEffect(() => {
    if (hasContent) SplashScreen.hide();
  }, [hasContent]);

  if (!areFontsReady) return null;
  return (
    <RebuildOverlay>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {startup.status === 'failed' && (
        <StartupFailureScreen error={startup.error} onRetry={startup.retry} />
      )}
      {startup.status === 'ready' && (
        <IdleLockProvider>
          <ErrorBoundary FallbackComponent={RenderErrorScreen}>
            <RootNavigator />
          </ErrorBoundary>
          <StorageWarningBar />
        </IdleLockProvider>
      )}
    </RebuildOverlay>
  );
}
