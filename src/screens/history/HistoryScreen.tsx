import { FlashList } from '@shopify/flash-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { getErrorMessage } from '../../domain/AppError';
import {
  EMPTY_HISTORY_FILTER,
  getSearchTerm,
  isFilterEmpty,
  type HistoryFilter,
} from '../../domain/historyFilter';
import { createStyles } from '../../theme/createStyles';
import { useBackButton } from '../shared/useBackButton';
import { useDebouncedSearch } from '../shared/useDebouncedSearch';
import { HistoryFilterBar } from './HistoryFilterBar';
import { HistoryItem } from './HistoryItem';
import { useHistoryList } from './useHistoryList';

const SEARCH_DEBOUNCE_MS = 250;

export function HistoryScreen(): ReactElement {
  const styles = useStyles();
  const [pillFilter, setPillFilter] = useState(EMPTY_HISTORY_FILTER);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedSearch(typedText, SEARCH_DEBOUNCE_MS);
  const filter = useMemo(() => ({ ...pillFilter, searchText }), [pillFilter, searchText]);

  function clearAll(): void {
    setPillFilter(EMPTY_HISTORY_FILTER);
    setTypedText('');
  }

  return (
    <Screen title="Sales history" leading={useBackButton()} isScrollable={false} isPadded={false}>
      <View style={styles.controls}>
        <SearchField
          value={typedText}
          onChangeText={setTypedText}
          placeholder="Receipt number or last 4 digits"
          inputMode="numeric"
        />
        <HistoryFilterBar
          filter={filter}
          onChange={(changes) => setPillFilter({ ...pillFilter, ...changes })}
          onClear={() => setPillFilter(EMPTY_HISTORY_FILTER)}
        />
      </View>
      {/* The key returns the list to the top for each new filter. */}
      <HistoryResults key={JSON.stringify(filter)} filter={filter} onClear={clearAll} />
    </Screen>
  );
}

interface HistoryResultsProps {
  filter: HistoryFilter;
  onClear: () => void;
}

function HistoryResults({ filter, onClear }: HistoryResultsProps): ReactElement {
  const styles = useStyles();
  const { items, isLoading, error, loadMore, retry } = useHistoryList(filter);

  let status: ReactElement | null = null;
  if (isLoading)
    status = <LoadingState label={isFilterEmpty(filter) ? 'Loading…' : 'Searching…'} />;
  else if (error) {
    status = (
      <ErrorState title="Couldn’t load your sales" text={getErrorMessage(error)} onRetry={retry} />
    );
  }
  if (items.length === 0) return status ?? <NoSales filter={filter} onClear={onClear} />;

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <HistoryItem item={item} />}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={status}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      testID="history-list"
    />
  );
}

function NoSales({ filter, onClear }: HistoryResultsProps): ReactElement {
  if (isFilterEmpty(filter)) {
    return (
      <EmptyState
        icon={ReceiptText}
        title="No sales yet"
        text="Each sale appears here with its receipt, ready to share or refund."
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No matching sales"
      text={
        getSearchTerm(filter) === ''
          ? 'Try other dates or fewer filters.'
          : 'Enter the whole receipt number, or all 4 last digits of the card.'
      }
      action={{ label: 'Show all sales', variant: 'secondary', onPress: onClear }}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
}));
