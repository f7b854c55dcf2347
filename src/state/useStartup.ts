import { useEffect, useState } from 'react';

import { startServices, type Services } from '../services/createServices';

type StartupResult =
  { status: 'loading' } | { status: 'ready' } | { status: 'failed'; error: unknown };

export type Startup = StartupResult & { retry: () => void };

/** Loads the shop, and keeps the background work running while the caller is mounted. */
export function useStartup(services: Services): Startup {
  const [result, setResult] = useState<StartupResult>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const started = startServices(services);
    started.then(
      () => setResult({ status: 'ready' }),
      (error: unknown) => setResult({ status: 'failed', error }),
    );
    return () => {
      started.then((stopServices) => stopServices()).catch(() => undefined);
    };
  }, [services, retryCount]);

  function retry(): void {
    setResult({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { ...result, retry };
}
