import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createDevicePlatform } from './src/platform/createDevicePlatform';
import { expoAuthBrowser } from './src/platform/expoAuthBrowser';
import { expoSecureStorage } from './src/platform/expoSecureStorage';
import type { AppDependencies } from './src/services/AppDependencies';
import { parseSquareConfiguration } from './src/terminal/square/squareConfiguration';
import { createSquareTerminalService } from './src/terminal/square/SquareTerminalService';

const platform = createDevicePlatform();

const dependencies: AppDependencies = {
  ...platform,
  terminalService: createSquareTerminalService({
    // Expo inlines a variable only where its full name is written out.
    configuration: parseSquareConfiguration({
      applicationId: process.env.EXPO_PUBLIC_SQUARE_APPLICATION_ID,
      environment: process.env.EXPO_PUBLIC_SQUARE_ENVIRONMENT,
      redirectUrl: process.env.EXPO_PUBLIC_SQUARE_REDIRECT_URL,
      sandboxDeviceId: process.env.EXPO_PUBLIC_SQUARE_SANDBOX_DEVICE_ID,
    }),
    fetch,
    secureStorage: expoSecureStorage,
    crypto: platform.crypto,
    clock: platform.clock,
    authBrowser: expoAuthBrowser,
  }),
};

function ProductionEntry(): ReactElement {
  return createElement(App, { dependencies });
}

registerRootComponent(ProductionEntry);
