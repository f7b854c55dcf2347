import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useShop } from '../../state/useShop';
import { CartSummaryButton } from './CartSummaryButton';
import { CheckoutActions } from './CheckoutActions';
import { EmptyCatalogue } from './EmptyCatalogue';
import { ProductBrowser } from './ProductBrowser';
import { useCartEditor } from './useCartEditor';
import { useCartRouting } from './useCartRouting';

export function SellScreen({ navigation }: ScreenProps<'Sell'>): ReactElement {
  useCartRouting();
  const editor = useCartEditor();
  const hasProducts = useShop(({ products }) => products.some(({ active }) => active));
  return (
    <Screen
      title="Sell"
      leading={{ kind: 'menu', onPress: () => navigation.navigate('Menu') }}
      isScrollable={false}
      isPadded={false}
      hasFooterBorder
      footer={
        <>
          {editor.errorMessage ? <Notice tone="danger" text={editor.errorMessage} /> : null}
          <CartSummaryButton />
          <CheckoutActions />
        </>
      }
    >
      {hasProducts ? (
        <ProductBrowser columnCount={2} {...editor} />
      ) : (
        <EmptyCatalogue applyEdit={editor.applyEdit} />
      )}
    </Screen>
  );
}
