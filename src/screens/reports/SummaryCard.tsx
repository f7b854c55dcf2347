import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Stat } from '../../components/Stat';
import { StatRow } from '../../components/StatRow';
import { formatDayRange } from '../../domain/dayRange';
import { getAverageSaleMinor, type Report } from '../../domain/report';
import { describeBaseline } from '../../domain/reportLabels';
import { formatInteger } from '../../domain/text';
import { getNetMinor } from '../../domain/totals';
import { useFormatMoney } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

/** Four longer amounts overflow one row on a phone, so they use a 2 × 2 grid. */
const MAX_ROW_AMOUNT_LENGTH = '€9,999.99'.length;

export function SummaryCard({ report }: { report: Report }): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const { period, range, totals, comparison } = report;
  const gross = formatMoney(totals.sales.amountMinor);
  const isGrid = useIsNarrowWindow() || gross.length > MAX_ROW_AMOUNT_LENGTH;
  const stats = [
    { label: 'Sales', value: formatInteger(totals.sales.count) },
    { label: 'Gross', value: gross },
    { label: 'Refunds', value: formatMoney(totals.refunds.amountMinor) },
    { label: 'Average', value: formatMoney(getAverageSaleMinor(totals)) },
  ];
  return (
    <Card>
      <Stat
        label={`Net sales · ${formatDayRange(range)}`}
        value={formatMoney(getNetMinor(totals))}
        variant="display"
      />
      {comparison && (
        <View accessible style={styles.comparison}>
          <Badge {...getChangeBadge(comparison.changePct)} />
          <AppText variant="meta" tone="secondary" style={styles.baseline}>
            vs {formatMoney(comparison.previousNetMinor)}{' '}
            {describeBaseline(period, comparison.baseline)}
          </AppText>
        </View>
      )}
      <View style={styles.divider}>
        <Divider />
      </View>
      <StatRow>
        {stats.map((stat) => (
          <View key={stat.label} style={isGrid ? styles.gridCell : styles.rowCell}>
            <Stat {...stat} />
          </View>
        ))}
      </StatRow>
    </Card>
  );
}

function getChangeBadge(changePct: number): BadgeProps {
  const size = `${formatInteger(Math.abs(changePct))}%`;
  if (changePct > 0) return { label: `Up ${size}`, tone: 'success', icon: ArrowUp };
  if (changePct < 0) return { label: `Down ${size}`, tone: 'danger', icon: ArrowDown };
  return { label: 'Level', tone: 'neutral', icon: Equal };
}

const useStyles = createStyles(({ spacing }) => ({
  comparison: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  baseline: { flex: 1 },
  rowCell: { flexGrow: 1 },
  gridCell: { flexGrow: 1, flexBasis: '40%' },
  divider: { paddingVertical: spacing.xs },
}));
