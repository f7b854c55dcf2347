import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { findBlockingPayment } from '../../domain/sale';
import { useServices } from '../../state/ServicesProvider';

/**
 * While the screen is focused, opens Payment for a cart with a card payment in progress, and
 * Receipt for a paid cart. This covers a new charge, a restart, the idle lock and a late approval.
 */
export function useCartRouting(): void {
  const navigation = useNavigation();
  const { store } = useServices().context;

  useFocusEffect(
    useCallback(() => {
      function openCartRoute(): void {
        const { cart } = store.getState();
        if (!cart || !navigation.isFocused()) return;
        if (cart.paidAt !== null) navigation.navigate('Receipt', { saleId: cart.id });
        else if (findBlockingPayment(cart)) navigation.navigate('Payment');
      }

      openCartRoute();
      // A subscription sees every state. A render can skip a payment that is rejected at once.
      return store.subscribe(openCartRoute);
    }, [navigation, store]),
  );
}
