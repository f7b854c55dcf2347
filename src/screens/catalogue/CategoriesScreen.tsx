import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { groupProductsByCategory, moveCategory } from '../../domain/catalogue';
import { CATEGORY_LIMIT_MESSAGE, MAX_CATEGORY_COUNT } from '../../domain/catalogueForms';
import type { Category } from '../../domain/product';
import { formatCount } from '../../domain/text';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useShop } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';
import { CategoryList } from './CategoryList';
import { CategoryNameDialog } from './CategoryNameDialog';
import { useSortedCategories } from './useSortedCategories';

type Dialog = { kind: 'name'; category?: Category } | { kind: 'delete'; category: Category };

export function CategoriesScreen(): ReactElement {
  const { catalogue } = useServices();
  const products = useShop((state) => state.products);
  const storedCategories = useSortedCategories();
  // Shown until the write settles, so that a dropped row does not return to its old index first.
  const [pendingCategories, setPendingCategories] = useState<Category[] | null>(null);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const categories = pendingCategories ?? storedCategories;

  const productCounts = useMemo(() => {
    const groups = groupProductsByCategory(products, storedCategories);
    return new Map(groups.map((group) => [group.category?.id, group.products.length]));
  }, [products, storedCategories]);

  const move = useAction(async (category: Category, targetIndex: number) => {
    setPendingCategories(moveCategory(categories, category, targetIndex));
    await catalogue
      .moveCategory(category.id, targetIndex)
      .finally(() => setPendingCategories(null));
    AccessibilityInfo.announceForAccessibility(
      `${category.name} is now ${targetIndex + 1} of ${categories.length}`,
    );
  });

  return (
    <Screen
      title="Categories"
      leading={useBackButton()}
      isScrollable={categories.length === 0}
      footer={
        <Button
          label="Add category"
          icon={Plus}
          disabledReason={categories.length >= MAX_CATEGORY_COUNT ? CATEGORY_LIMIT_MESSAGE : null}
          onPress={() => setDialog({ kind: 'name' })}
        />
      }
    >
      {move.errorMessage && <Notice tone="danger" text={move.errorMessage} />}
      {categories.length === 0 ? (
        <EmptyState
          icon={Tags}
          title="No categories yet"
          text="Group products, such as Drinks and Bakery, to find them faster when you sell."
        />
      ) : (
        <>
          <AppText variant="meta" tone="secondary">
            Drag to set the order on the Sell screen. Tap a name to change it.
          </AppText>
          <CategoryList
            categories={categories}
            productCounts={productCounts}
            onMove={move.run}
            onRename={(category) => setDialog({ kind: 'name', category })}
            onDelete={(category) => setDialog({ kind: 'delete', category })}
          />
        </>
      )}
      {dialog?.kind === 'name' && (
        <CategoryNameDialog category={dialog.category} onClose={() => setDialog(null)} />
      )}
      {dialog?.kind === 'delete' && (
        <DeleteCategoryDialog
          category={dialog.category}
          productCount={productCounts.get(dialog.category.id) ?? 0}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}

interface DeleteCategoryDialogProps {
  category: Category;
  productCount: number;
  onClose: () => void;
}

function DeleteCategoryDialog({
  category,
  productCount,
  onClose,
}: DeleteCategoryDialogProps): ReactElement {
  const { catalogue } = useServices();
  const deletion = useAction(() => catalogue.deleteCategory(category.id).then(onClose));
  return (
    <ConfirmDialog
      isVisible
      title={`Delete ${category.name}?`}
      message={
        productCount === 0
          ? 'It has no products.'
          : `Its ${formatCount(productCount, 'product')} will stay in the catalogue, with no category.`
      }
      confirmLabel="Delete category"
      isDestructive
      isLoading={deletion.isRunning}
      error={deletion.errorMessage}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  );
}
