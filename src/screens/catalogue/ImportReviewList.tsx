import { FlashList } from '@shopify/flash-list';
import Columns from 'lucide-react-native/icons/columns-3';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardRow } from '../../components/CardRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import {
  listUnlistedTaxRates,
  type ImportPlan,
  type PlannedProduct,
  type RowError,
} from '../../domain/catalogueImport';
import { useBusiness, useCurrency } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { formatPrice } from './catalogueLabels';
import {
  describeProduct,
  describeUnlistedRates,
  IMPORT_OUTCOMES,
  type ImportOutcome,
} from './importLabels';
import { OutcomeTabs } from './OutcomeTabs';
import type { ImportReview } from './useCatalogueImport';

interface ImportReviewListProps {
  review: ImportReview;
  onEditColumns: () => void;
}

export function ImportReviewList({ review, onEditColumns }: ImportReviewListProps): ReactElement {
  const styles = useStyles();
  const { defaultTaxRatePct, taxRatesPct } = useBusiness();
  const { plan, parsed } = review;
  const [outcome, setOutcome] = useState(getInitialOutcome(plan));
  const rows: (PlannedProduct | RowError)[] = plan[outcome];
  const usesDefaultTax =
    plan.added.length > 0 && parsed.rows.some(({ fields }) => fields.taxRatePct === undefined);
  const unlistedRatesPct = useMemo(
    () => listUnlistedTaxRates(plan, taxRatesPct),
    [plan, taxRatesPct],
  );

  const header = (
    <View style={styles.header}>
      <Card isDivided>
        <ListRow
          icon={Columns}
          title="Columns"
          subtitle={`From ${review.file.name}`}
          hasChevron
          onPress={onEditColumns}
        />
      </Card>
      <OutcomeTabs plan={plan} selectedOutcome={outcome} onSelect={setOutcome} />
      <AppText variant="meta" tone="secondary">
        Prices are read as including tax.
        {usesDefaultTax && ` New products with no rate in the file get ${defaultTaxRatePct}%.`}
      </AppText>
      {unlistedRatesPct.length > 0 && (
        <Notice
          tone="warning"
          title="Check the tax rates"
          text={describeUnlistedRates(unlistedRatesPct)}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ rowNo }) => String(rowNo)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Notice
          tone="warning"
          text="This file has headings but no products. Add rows below them."
        />
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <ReviewRow row={item} />
        </CardRow>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

/** Skipped rows come first, because they need the manager's attention. */
function getInitialOutcome(plan: ImportPlan): ImportOutcome {
  if (plan.skipped.length > 0) return 'skipped';
  return IMPORT_OUTCOMES.find((outcome) => plan[outcome].length > 0) ?? 'added';
}

function ReviewRow({ row }: { row: PlannedProduct | RowError }): ReactElement {
  const currency = useCurrency();
  if ('reason' in row) {
    const title = [`Row ${row.rowNo}`, row.name].filter(Boolean).join(' · ');
    return <ListRow title={title} subtitle={row.reason} />;
  }
  return (
    <ListRow
      title={row.fields.name}
      subtitle={describeProduct(row, currency)}
      value={formatPrice(row.fields, currency)}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  content: { paddingBottom: spacing.gap },
}));
