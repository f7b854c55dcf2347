import Calculator from 'lucide-react-native/icons/calculator';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { SearchField } from '../../components/SearchField';
import { Touchable } from '../../components/Touchable';
import type { Product } from '../../domain/product';
import { findProductBySku, isNameSearch, prepareProductSearch } from '../../domain/productSearch';
import { useServices } from '../../state/ServicesProvider';
import { useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { useUnscaledWidth } from '../../theme/useUnscaledWidth';
import { AmountSheet } from './AmountSheet';
import { ProductGrid } from './ProductGrid';
import type { CartEditor } from './useCartEditor';
import { useModalState } from './useModalState';
import { useProductFilter, type ProductFilter } from './useProductFilter';
import { useScannerFocus } from './useScannerFocus';

interface ProductBrowserProps {
  editor: CartEditor;
  columnCount: number;
}

/** Below this width, in unscaled points, the search field needs the width of the button's label. */
const LABELLED_BUTTON_MIN_WIDTH = 360;

export function ProductBrowser({ columnCount, editor }: ProductBrowserProps): ReactElement {
  const styles = useStyles();
  const { applyEdit, reportError } = editor;
  const { cart } = useServices();
  const catalogue = useShop((state) => state.products);
  const filter = useProductFilter();
  const [amountSheet, setAmountSheet] = useModalState<{ product: Product | null }>();
  const searchFieldRef = useRef<TextInput>(null);
  const recordSubmission = useScannerFocus(searchFieldRef);

  const selectProduct = useCallback(
    (product: Product) => {
      if (product.isOpenPrice) setAmountSheet({ product });
      else applyEdit(() => cart.addProduct(product));
    },
    [applyEdit, cart, setAmountSheet],
  );

  function submitSearch(submittedText: string): void {
    recordSubmission();
    const text = submittedText.trim();
    const product = findProductBySku(catalogue, text);
    if (!product && isNameSearch(catalogue, text)) return;

    // The field is cleared after a failed scan too, or the next code would be appended to it.
    filter.setSearchText('');
    if (product?.active) return selectProduct(product);
    reportError(
      product
        ? `${product.name} isn’t on sale. Nothing was added.`
        : `No product has the SKU “${text}”. Nothing was added.`,
    );
  }

  return (
    <View style={styles.browser}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            ref={searchFieldRef}
            placeholder="Name or SKU"
            value={filter.searchText}
            onChangeText={filter.setSearchText}
            onFocus={() => prepareProductSearch(catalogue)}
            onSubmit={submitSearch}
          />
        </View>
        <CustomAmountButton onPress={() => setAmountSheet({ product: null })} />
      </View>
      {filter.categories.length > 0 && filter.query === '' && <CategoryPills filter={filter} />}
      {filter.products.length === 0 ? (
        <NoProducts filter={filter} />
      ) : (
        <ProductGrid
          // A new filter starts at the top of the grid.
          key={`${filter.categoryId}:${filter.query}:${columnCount}`}
          products={filter.products}
          categories={filter.categories}
          columnCount={columnCount}
          onSelect={selectProduct}
        />
      )}
      {amountSheet && (
        <AmountSheet
          product={amountSheet.product}
          editor={editor}
          onClose={() => setAmountSheet(null)}
        />
      )}
    </View>
  );
}

function CustomAmountButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const hasLabel = useUnscaledWidth() >= LABELLED_BUTTON_MIN_WIDTH;
  return (
    <Touchable aria-label="Custom amount" onPress={onPress} style={styles.customAmount}>
      <Calculator size={sizes.icon} color={colors.accent} />
      {hasLabel && <AppText variant="action">Custom amount</AppText>}
    </Touchable>
  );
}

function CategoryPills({ filter }: { filter: ProductFilter }): ReactElement {
  return (
    <PillRow>
      {[{ id: null, name: 'All' }, ...filter.categories].map(({ id, name }) => (
        <Pill
          key={id}
          label={name}
          isSelected={id === filter.categoryId}
          onPress={() => filter.selectCategory(id)}
        />
      ))}
    </PillRow>
  );
}

function NoProducts({ filter }: { filter: ProductFilter }): ReactElement {
  const styles = useStyles();
  const isSearch = filter.query !== '';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.noProducts}>
      <EmptyState
        icon={isSearch ? SearchX : PackageOpen}
        title={isSearch ? 'No products found' : 'Nothing in this category'}
        text={
          isSearch
            ? `Nothing matches “${filter.query}”. Check the spelling, or use a custom amount.`
            : 'Choose another category, or use a custom amount.'
        }
        action={{ label: 'Show all products', onPress: () => filter.selectCategory(null) }}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  browser: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  searchRow: { flexDirection: 'row', gap: spacing.grid },
  search: { flex: 1 },
  customAmount: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  noProducts: { flexGrow: 1 },
}));
