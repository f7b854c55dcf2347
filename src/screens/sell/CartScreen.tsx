import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useShop } from '../../state/useShop';
import { CartContents } from './CartContents';
import { CheckoutActions } from './CheckoutActions';
import { ClearCartAction } from './ClearCartAction';
import { useCartEditor } from './useCartEditor';
import { useCartRouting } from './useCartRouting';
import { useOpenCart } from './useOpenCart';

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactElement {
  useCartRouting();
  const editor = useCartEditor();
  const sale = useOpenCart();
  const isCartEmpty = useShop(({ cart }) => cart === null);

  useFocusEffect(
    useCallback(() => {
      if (isCartEmpty) navigation.popTo('Sell');
    }, [isCartEmpty, navigation]),
  );

  return (
    <Screen
      title="Current sale"
      leading={{ kind: 'collapse', onPress: () => navigation.goBack() }}
      actions={sale && <ClearCartAction sale={sale} />}
      isScrollable={false}
      isPadded={false}
      hasFooterBorder
      footer={
        <>
          {editor.errorMessage ? <Notice tone="danger" text={editor.errorMessage} /> : null}
          <CheckoutActions />
        </>
      }
    >
      {sale && <CartContents sale={sale} editor={editor} />}
    </Screen>
  );
}
