import { test as baseTest, expect, type Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/simulator/launchOptions';
import { captureScreen, captureScreenVariants } from './captureScreen';

/** A Friday afternoon, so that the sample shop has sales today whenever the tests run. */
const DEFAULT_TIME = '2027-01-15T14:30:00Z';
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

type OpenAppOptions = Omit<LaunchOptions, 'time' | 'panel'> & {
  time?: string;
  isPanelVisible?: boolean;
};

interface Fixtures {
  /** Console errors and warnings, page errors and outside requests. Any entry fails the test. */
  problems: string[];
  /** Loads the dev entry with new data: by default the sample shop, with the panel hidden. */
  openApp: (options?: OpenAppOptions) => Promise<void>;
  /** Reloads the page and keeps the data, the simulated terminal and the clock. */
  reloadApp: () => Promise<void>;
  captureScreen: (name: string) => Promise<void>;
  captureScreenVariants: (name: string) => Promise<void>;
}

async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(() => 'tillwayDev' in globalThis, undefined, { timeout: 60_000 });
  await page.evaluate(() => tillwayDev.ready);
}

async function recordProblems(page: Page, problems: string[]): Promise<void> {
  page.on('console', (message) => {
    if (message.type() === 'error' || message.type() === 'warning') {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  page.on('pageerror', (error) => problems.push(`Page error: ${error.stack ?? error.message}`));
  await page.route(
    (url) => url.protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(url.hostname),
    (route) => {
      problems.push(`Request to an outside host: ${route.request().url()}`);
      return route.abort();
    },
  );
  // Accepted and never answered, so that editing a file during a run cannot reload the page.
  await page.routeWebSocket(/.*/, (socket) => {
    if (!LOOPBACK_HOSTS.includes(new URL(socket.url()).hostname)) {
      problems.push(`WebSocket to an outside host: ${socket.url()}`);
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  problems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      await recordProblems(page, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page }, provide) =>
    provide(async ({ isPanelVisible, ...options } = {}) => {
      const parameters = new URLSearchParams({
        shop: 'sample',
        appearance: 'system',
        time: DEFAULT_TIME,
      });
      for (const [name, value] of Object.entries(options)) parameters.set(name, String(value));
      if (!isPanelVisible) parameters.set('panel', 'hidden');
      await page.goto(`/?${parameters}`);
      await waitForApp(page);
    }),

  reloadApp: ({ page }, provide) =>
    provide(async () => {
      await page.reload();
      await waitForApp(page);
    }),

  captureScreen: ({ page }, provide) => provide((name) => captureScreen(page, name)),
  captureScreenVariants: ({ page }, provide) =>
    provide((name) => captureScreenVariants(page, name)),
});

export { expect };
