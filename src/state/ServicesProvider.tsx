import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Services } from '../services/createServices';

/** A query whose key begins with this runs again after each commit to history, totals or shifts. */
export const HISTORY_QUERY_PREFIX = 'history';

const ServicesContext = createContext<Services | null>(null);

/** Queries read this device's storage, so they need no connection and are cheap to repeat. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
  });
}

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      services.context.store.subscribe((state, previousState) => {
        if (state.historyRevision === previousState.historyRevision) return;
        void queryClient.invalidateQueries({ queryKey: [HISTORY_QUERY_PREFIX] });
      }),
    [services, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor.');
  return services;
}
