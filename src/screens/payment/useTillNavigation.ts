import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { useMemo } from 'react';

import { getPaidMinor, isSaleOpen, type Sale } from '../../domain/sale';
import type { RouteParameters } from '../../navigation/routes';

type TillRouteName = 'Payment' | 'Cash' | 'Split' | 'Receipt';

export interface TillNavigation {
  showSell: () => void;
  showScreen: <Name extends TillRouteName>(name: Name, params?: RouteParameters[Name]) => void;
  /** Shows Receipt for a paid sale, Split for a partly paid one, and otherwise Sell. */
  showSale: (sale: Sale) => void;
}

/** Keeps the key of a route that is already in the stack, so that its screen stays mounted. */
function resolveRoute(state: NavigationState, name: string): { name: string; key?: string } {
  return { name, key: state.routes.find((route) => route.name === name)?.key };
}

/** Each step of a payment replaces everything above Sell, so Back never returns to a finished step. */
export function useTillNavigation(): TillNavigation {
  const navigation = useNavigation();
  return useMemo(() => {
    function resetStack(topRoutes: { name: string; params?: object }[]): void {
      navigation.dispatch((state) => {
        const routes = [{ name: 'Sell' }, ...topRoutes].map((route) => ({
          ...route,
          ...resolveRoute(state, route.name),
        }));
        return CommonActions.reset({ index: routes.length - 1, routes });
      });
    }

    return {
      showSell: () => resetStack([]),
      showScreen: (name, params) => resetStack([{ name, params }]),
      showSale: (sale) => {
        if (sale.paidAt !== null) resetStack([{ name: 'Receipt', params: { saleId: sale.id } }]);
        else resetStack(isSaleOpen(sale) && getPaidMinor(sale) > 0 ? [{ name: 'Split' }] : []);
      },
    };
  }, [navigation]);
}
