import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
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

/** Replaces the grid when no product is on sale, so that the shop can still take money. */
export function EmptyCatalogue({ applyEdit }: { applyEdit: ApplyEdit }): ReactElement {
  const styles = useStyles();
  const { cart } = useServices();
  const { currency, defaultTaxRatePct, taxRatesPct } = useBusiness();
  const [amountMinor, setAmountMinor] = useState(0);
  const [name, setName] = useState('');
  const [chosenTaxRatePct, setChosenTaxRatePct] = useState<number | null>(null);
  const taxRatePct = chosenTaxRatePct ?? defaultTaxRatePct;
  // On a small phone the row would hide the keypad's last keys. The cart can still change the rate.
  const hasTaxRateChoice = !useIsShortWindow() && taxRatesPct.length > 1;

  function addAmount(): void {
    const item = { amountMinor, name, taxRatePct };
    if (!applyEdit(() => cart.addCustomAmount(item))) return;
    setAmountMinor(0);
    setName('');
    setChosenTaxRatePct(null);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <CataloguePrompt />
      <AmountEntry
        caption="Custom amount"
        currency={currency}
        valueMinor={amountMinor}
        onChange={setAmountMinor}
      >
        {hasTaxRateChoice && (
          <TaxRatePills taxRatePct={taxRatePct} onChange={setChosenTaxRatePct} />
        )}
        <View style={styles.nameRow}>
          <View style={styles.name}>
            <ItemNameField name={name} onChange={setName} />
          </View>
          <Button
            label="Add to sale"
            icon={Plus}
            variant="secondary"
            isCompact
            isDisabled={amountMinor === 0}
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
