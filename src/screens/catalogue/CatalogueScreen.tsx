import FileUp from 'lucide-react-native/icons/file-up';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { MAX_PRODUCT_COUNT, PRODUCT_LIMIT_MESSAGE } from '../../domain/catalogueForms';
import type { ScreenProps } from '../../navigation/routes';
import { useIsManager, useShop } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';
import { CatalogueBrowser } from './CatalogueBrowser';
import { CatalogueMenu } from './CatalogueMenu';

export function CatalogueScreen({ navigation }: ScreenProps<'Catalogue'>): ReactElement {
  const isManager = useIsManager();
  const products = useShop((state) => state.products);
  const productCount = products.length;
  const importAction = {
    label: 'Import CSV',
    icon: FileUp,
    variant: 'secondary',
    onPress: () => navigation.navigate('CatalogueImport'),
  } as const;

  return (
    <Screen
      title="Catalogue"
      leading={useBackButton()}
      actions={isManager && <CatalogueMenu />}
      isScrollable={productCount === 0}
      hasFooterBorder={productCount > 0}
      footer={
        isManager && (
          <Button
            label="Add product"
            icon={Plus}
            disabledReason={productCount >= MAX_PRODUCT_COUNT ? PRODUCT_LIMIT_MESSAGE : null}
            onPress={() => navigation.navigate('ProductEditor')}
          />
        )
      }
    >
      {productCount > 0 ? (
        <CatalogueBrowser products={products} />
      ) : (
        <EmptyState
          icon={Package}
          title="No products yet"
          text={
            isManager
              ? 'Add them one by one, or import them from a spreadsheet, Square, Loyverse or Shopify.'
              : 'A manager can add products. Until then, sell with a custom amount.'
          }
          action={isManager ? importAction : undefined}
        />
      )}
    </Screen>
  );
}
