import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorText } from '../../components/ErrorText';
import { HeaderAction } from '../../components/HeaderAction';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getProductFields } from '../../domain/catalogue';
import { createProductFormSchema, type ProductForm } from '../../domain/catalogueForms';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { useBusiness, useShop } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { ProductFormFields } from './ProductFormFields';

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>): ReactElement {
  const productId = route.params?.productId;
  const { catalogue } = useServices();
  // The catalogue as it was on opening: after a save, a new product would conflict with its own SKU.
  const [products] = useState(useShop((state) => state.products));
  const schema = useMemo(() => createProductFormSchema(products, productId), [products, productId]);
  const initialValues = useInitialValues(productId);
  const form = useForm(schema, initialValues);
  const guard = useUnsavedChangesGuard(form.isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const save = useAction(async () => {
    if (!form.validate()) return;
    await catalogue.saveProduct(form.values, productId);
    guard.leaveScreen();
  });
  const deletion = useAction(async (deletedId: string) => {
    await catalogue.deleteProduct(deletedId);
    setIsConfirmingDeletion(false);
    guard.leaveScreen();
  });

  return (
    <Screen
      title={productId ? 'Edit product' : 'New product'}
      leading={useBackButton()}
      actions={
        productId && (
          <HeaderAction
            label="Delete"
            icon={Trash}
            tone="danger"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <>
          {Object.keys(form.errors).length > 0 && <ErrorText>Correct the marked fields.</ErrorText>}
          {save.errorMessage && <Notice tone="danger" text={save.errorMessage} />}
          <Button label="Save product" isLoading={save.isRunning} onPress={save.run} />
        </>
      }
    >
      <ProductFormFields form={form} isNew={!productId} />
      {productId && (
        <ConfirmDialog
          isVisible={isConfirmingDeletion}
          title={`Delete ${initialValues.name}?`}
          message="Past sales keep it. To hide it for a while, turn off Active instead."
          confirmLabel="Delete product"
          isDestructive
          isLoading={deletion.isRunning}
          error={deletion.errorMessage}
          onConfirm={() => deletion.run(productId)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}

function useInitialValues(productId: string | undefined): ProductForm {
  const { defaultTaxRatePct } = useBusiness();
  const products = useShop((state) => state.products);
  const categories = useShop((state) => state.categories);

  const [initialValues] = useState((): ProductForm => {
    const product = products.find(({ id }) => id === productId);
    if (!product) return { ...EMPTY_FORM, taxRatePct: String(defaultTaxRatePct) };
    const category = categories.find(({ id }) => id === product.categoryId);
    return {
      ...getProductFields(product, category),
      priceMinor: product.isOpenPrice ? null : product.priceMinor,
      sku: product.sku ?? '',
      taxRatePct: String(product.taxRatePct),
    };
  });
  return initialValues;
}

const EMPTY_FORM: Omit<ProductForm, 'taxRatePct'> = {
  name: '',
  priceMinor: null,
  isOpenPrice: false,
  sku: '',
  categoryName: null,
  active: true,
};
