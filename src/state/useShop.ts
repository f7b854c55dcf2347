import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Business } from '../domain/business';
import { formatMoney } from '../domain/money';
import { getDay, type Day } from '../domain/timestamp';
import { isManagerSignedIn } from '../services/access';
import { getCurrentTimestamp } from '../services/ServiceContext';
import { requireBusiness, type ShopState } from '../storage/ShopState';
import { useServices } from './ServicesProvider';

/** `select` must return a stable value. Wrap one that builds an object in zustand's `useShallow`. */
export function useShop<Selection>(select: (state: ShopState) => Selection): Selection {
  return useStore(useServices().context.store, select);
}

export function useBusiness(): Business {
  return useShop(requireBusiness);
}

export function useCurrency(): string {
  return useShop((state) => requireBusiness(state).currency);
}

export function useFormatMoney(): (amountMinor: number) => string {
  const currency = useCurrency();
  return useCallback((amountMinor) => formatMoney(amountMinor, currency), [currency]);
}

export function useIsManager(): boolean {
  return useShop(isManagerSignedIn);
}

export function useToday(): Day {
  return getDay(getCurrentTimestamp(useServices().context.clock));
}
