import { useNavigation } from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useIsManager, useShop } from '../../state/useShop';
import { useIsShortWindow, useIsVeryShortWindow } from '../../theme/useIsShortWindow';

/** Leads a manager from an empty grid to the catalogue. */
export function CataloguePrompt(): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const hasInactiveProducts = useShop(({ products }) => products.length > 0);
  const isShortWindow = useIsShortWindow();
  const isVeryShortWindow = useIsVeryShortWindow();
  const title = hasInactiveProducts ? 'Put a product on sale' : 'Add your first product';
  const openCatalogue = (): void =>
    navigation.navigate(hasInactiveProducts ? 'Catalogue' : 'ProductEditor');

  if (!isManager) {
    return isVeryShortWindow ? (
      <AppText variant="meta" tone="secondary" align="center">
        A manager can add products.
      </AppText>
    ) : (
      <Notice icon={PackagePlus} text="No products yet. A manager can add them." />
    );
  }
  if (isShortWindow) {
    return (
      <Button
        label={title}
        icon={PackagePlus}
        variant={isVeryShortWindow ? 'text' : 'secondary'}
        isCompact
        onPress={openCatalogue}
        style={isVeryShortWindow && styles.textButton}
      />
    );
  }
  return (
    <Card isDivided>
      <ListRow
        icon={PackagePlus}
        title={title}
        accessibilityLabel={title}
        subtitle="Or type an amount to sell now."
        hasChevron
        onPress={openCatalogue}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the label, and would otherwise displace the keypad.
  textButton: { marginTop: -6, marginBottom: -12 },
});
