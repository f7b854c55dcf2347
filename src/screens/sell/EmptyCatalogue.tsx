import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AmountEntry } from '../../components/AmountEntry';
import { Button } from '../../components/Button';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { CataloguePrompt } from './CataloguePrompt';
import { ItemNameField } from './ItemNameField';
import { TaxRatePills } from './TaxRatePills';
import type { ApplyEdit } from './useCartEditor';
import { EMPTY_KEYPAD_ITEM, type KeypadItem } from './useKeypadItem';

interface EmptyCatalogueProps {
  item: KeypadItem;
  onChange: (item: KeypadItem) => void;
  applyEdit: ApplyEdit;
}

/** Replaces the grid when no product is on sale, so that the shop can still take money. */
export function EmptyCatalogue({ item, onChange, applyEdit }: EmptyCatalogueProps): ReactElement {
  const styles = useStyles();
  const { cart } = useServices();
  const { currency, defaultTaxRatePct, taxRatesPct } = useBusiness();
  const taxRatePct = item.taxRatePct ?? defaultTaxRatePct;
  // On a small phone the row would hide the keypad's last keys. The cart can still change the rate.
  const hasTaxRateChoice = !useIsShortWindow() && taxRatesPct.length > 1;

  function addAmount(): void {
    if (applyEdit(() => cart.addCustomAmount({ ...item, taxRatePct }))) onChange(EMPTY_KEYPAD_ITEM);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <CataloguePrompt />
      <AmountEntry
        caption="Custom amount"
        currency={currency}
        valueMinor={item.amountMinor}
        onChange={(amountMinor) => onChange({ ...item, amountMinor })}
      >
        {hasTaxRateChoice && (
          <TaxRatePills
            taxRatePct={taxRatePct}
            onChange={(chosenPct) => onChange({ ...item, taxRatePct: chosenPct })}
          />
        )}
        <View style={styles.nameRow}>
          <View style={styles.name}>
            <ItemNameField name={item.name} onChange={(name) => onChange({ ...item, name })} />
          </View>
          <Button
            label="Add to sale"
            icon={Plus}
            variant="secondary"
            isCompact
            isDisabled={item.amountMinor === 0}
            onPress={addAmount}
          />
        </View>
      </AmountEntry>
    </ScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  name: { flex: 1 },
}));
