import { BEHAVIOUR_VALUES, DAY_MS } from './mock/MockState';
import { getError, getValue } from './resultAssertions';
import { createLinkedHarness } from './squareHarness';

const RESPONSE_DELAY_MS = 1_000;

describe.each(BEHAVIOUR_VALUES.previousAccessToken)(
  'token refresh when the previous access token is %s',
  (previousAccessToken) => {
    const setUp = async () => {
      const harness = await createLinkedHarness({ previousAccessToken });
      const countRefreshes = () => harness.mock.listRequests('obtainToken').length - 1;
      const createDelayedService = (delayedPath: string) =>
        harness.createService({
          fetch: async (url, init) => {
            const response = await harness.mock.fetch(url, init);
            if (url.endsWith(delayedPath)) {
              await new Promise<void>((resolve) =>
                harness.clock.startTimer(RESPONSE_DELAY_MS, resolve),
              );
            }
            return response;
          },
        });
      return { ...harness, countRefreshes, createDelayedService };
    };

    test('waits until the token is a week old', async () => {
      const { service, clock, countRefreshes } = await setUp();
      await clock.advanceBy(6 * DAY_MS);
      await service.listLocations();
      expect(countRefreshes()).toBe(0);

      await clock.advanceBy(DAY_MS);
      await service.listLocations();
      expect(countRefreshes()).toBe(1);
    });

    test('shares one early refresh between concurrent calls', async () => {
      const { service, clock, countRefreshes } = await setUp();
      await clock.advanceBy(8 * DAY_MS);

      const results = await Promise.all([1, 2, 3].map(() => service.listLocations()));

      expect(results.map(({ ok }) => ok)).toEqual([true, true, true]);
      expect(countRefreshes()).toBe(1);
    });

    test('shares one refresh between concurrent calls with an expired token', async () => {
      const { service, mock, countRefreshes } = await setUp();
      mock.oauth.expireAccessTokens();

      const results = await Promise.all([1, 2, 3].map(() => service.listLocations()));

      expect(results.map(({ ok }) => ok)).toEqual([true, true, true]);
      expect(countRefreshes()).toBe(1);
    });

    test('uses the current token when an early refresh request is lost', async () => {
      const { service, mock, clock } = await setUp();
      await clock.advanceBy(8 * DAY_MS);
      mock.injectFault('obtainToken', { type: 'lose_request' });

      expect((await service.listLocations()).ok).toBe(true);
    });

    test('stays linked after a lost refresh response only if Square keeps the token valid', async () => {
      const { service, mock, clock } = await setUp();
      await clock.advanceBy(8 * DAY_MS);
      mock.injectFault('obtainToken', { type: 'lose_response' });

      expect((await service.listLocations()).ok).toBe(previousAccessToken === 'valid');
    });

    test('does not repeat a failed early refresh on every call', async () => {
      const { service, mock, clock, countRefreshes } = await setUp();
      await clock.advanceBy(8 * DAY_MS);
      mock.injectFault('obtainToken', { type: 'server_error' });

      await service.listLocations();
      await service.listLocations();

      expect(countRefreshes()).toBe(1);
    });

    test('reports a network failure during a refresh as unknown', async () => {
      const { service, mock } = await setUp();
      mock.oauth.expireAccessTokens();
      mock.injectFault('obtainToken', { type: 'lose_request' });

      expect(getError(await service.listLocations())).toMatchObject({ kind: 'unknown' });
      expect((await service.listLocations()).ok).toBe(true);
    });

    test.each(['v1', 'v2'] as const)(
      'is unauthorised with a used refresh token (%s error)',
      async (format) => {
        const { service, mock } = await setUp();
        mock.oauth.tokenErrorFormat = format;
        mock.oauth.expireAccessTokens();
        mock.injectFault('obtainToken', { type: 'lose_response' });
        await service.listLocations();

        expect(getError(await service.listLocations()).code).toBe('unauthorised');
      },
    );

    test('is unauthorised after 90 days without use', async () => {
      const { service, clock } = await setUp();
      await clock.advanceBy(91 * DAY_MS);

      expect(getError(await service.listLocations()).code).toBe('unauthorised');
    });

    test('stores a rotated token on a later call when the first write fails', async () => {
      const { service, mock, secureStorage, createService } = await setUp();
      jest.spyOn(secureStorage, 'setItem').mockRejectedValueOnce(new Error('Keychain is locked.'));
      mock.oauth.expireAccessTokens();
      getValue(await service.listLocations());
      getValue(await service.listLocations());
      mock.oauth.expireAccessTokens();

      expect((await createService().listLocations()).ok).toBe(true);
    });

    test('does not refresh again for a rejection that arrives after the refresh', async () => {
      const { createDelayedService, mock, clock, countRefreshes } = await setUp();
      const service = createDelayedService('/v2/devices');
      mock.oauth.expireAccessTokens();

      const delayedResult = service.getTerminalStatus('any');
      await service.listLocations();
      await clock.advanceBy(2 * RESPONSE_DELAY_MS);

      expect((await delayedResult).ok).toBe(true);
      expect(countRefreshes()).toBe(1);
    });

    test('does not restore tokens that were unlinked during a refresh', async () => {
      const { createDelayedService, mock, clock, secureStorage } = await setUp();
      const service = createDelayedService('/oauth2/token');
      mock.oauth.expireAccessTokens();
      void service.listLocations();
      await clock.advanceBy(RESPONSE_DELAY_MS / 2);

      void service.unlinkAccount();
      await clock.advanceBy(RESPONSE_DELAY_MS);

      expect(secureStorage.values.size).toBe(0);
    });
  },
);
