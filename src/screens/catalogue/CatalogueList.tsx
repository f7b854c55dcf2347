import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';

import { CardRow } from '../../components/CardRow';
import { InitialsTile } from '../../components/InitialsTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatCount } from '../../domain/text';
import { useCurrency, useIsManager } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';
import { formatPrice, formatTaxRate } from './catalogueLabels';
import type { CatalogueListItem } from './catalogueListItems';

export const CatalogueList = memo(function CatalogueList({
  items,
}: {
  items: CatalogueListItem[];
}): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item, index }) => <CatalogueRow item={item} isFirstItem={index === 0} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
});

function CatalogueRow({
  item,
  isFirstItem,
}: {
  item: CatalogueListItem;
  isFirstItem: boolean;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const currency = useCurrency();
  const isManager = useIsManager();
  const isNarrowWindow = useIsNarrowWindow();

  if (item.kind === 'heading') {
    return (
      <SectionHeader
        title={item.title}
        trailingText={formatCount(item.productCount, 'product')}
        style={[styles.heading, isFirstItem && styles.firstHeading]}
      />
    );
  }
  const { product } = item;
  const openEditor = (): void => navigation.navigate('ProductEditor', { productId: product.id });
  return (
    <CardRow isFirst={item.isFirst} isLast={item.isLast}>
      <ListRow
        leading={
          !isNarrowWindow && (
            <InitialsTile name={product.name} categoryIndex={item.categoryIndex} size={40} />
          )
        }
        title={product.name}
        titleTone={product.active ? 'primary' : 'secondary'}
        subtitle={[product.sku, formatTaxRate(product.taxRatePct)].filter(Boolean).join(' · ')}
        value={formatPrice(product, currency)}
        valueTone={product.active ? 'primary' : 'secondary'}
        badge={product.active ? undefined : { label: 'Inactive' }}
        onPress={isManager ? openEditor : undefined}
      />
    </CardRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingBottom: spacing.gap },
  heading: { paddingTop: spacing.gutter, paddingBottom: spacing.sm },
  firstHeading: { paddingTop: spacing.xs },
}));
