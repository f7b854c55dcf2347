import { useEffect, useState } from 'react';

import { startServices, type Services } from '../services/createServices';

export type Startup =
  { status: 'loading' } | { status: 'ready' } | { status: 'failed'; error: unknown };

/** Loads the shop, and keeps the background work running while the caller is mounted. */
export function useStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    const started = startServices(services);
    started.then(
      () => setStartup({ status: 'ready' }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
    return () => {
      started.then((stopServices) => stopServices()).catch(() => undefined);
    };
  }, [services]);

  return startup;
}
