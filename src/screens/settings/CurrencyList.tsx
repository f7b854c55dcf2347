import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { searchCurrencies } from '../../domain/shopCurrencies';
import { useServices } from '../../state/ServicesProvider';
import { createStyles } from '../../theme/createStyles';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
  const styles = useStyles();
  const { regionCurrency } = useServices().context.deviceInfo;
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, [selectedCode, regionCurrency ?? '', ...COMMON_CODES]);

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search currency or country" />
      {currencies.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No currency found"
          text="Try the country’s name, or a three-letter code such as EUR."
        />
      ) : (
        <View role="radiogroup" aria-label="Currency" style={styles.list}>
          <FlashList
            // Each search starts at the top of its results.
            key={query}
            data={currencies}
            keyExtractor={({ code }) => code}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ItemSeparatorComponent={Divider}
            renderItem={({ item: { code, name } }) => (
              <OptionRow
                label={name}
                subtitle={code}
                badge={code === regionCurrency ? { label: 'Your region' } : undefined}
                isSelected={code === selectedCode}
                onPress={() => onSelect(code)}
              />
            )}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({ list: { flex: 1 } }));
