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
import { getAverageSaleMinor, type Report } from '../../domain/report';
import { describeBaseline } from '../../domain/reportLabels';
import { formatInteger } from '../../domain/text';
import { getNetMinor } from '../../domain/totals';
import { useFormatMoney } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';

export function SummaryCard({ report }: { report: Report }): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const { period, totals, comparison } = report;
  return (
    <Card>
      <Stat
        label="Net sales, after refunds"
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
        <Stat label="Sales" value={formatInteger(totals.sales.count)} />
        <Stat label="Gross" value={formatMoney(totals.sales.amountMinor)} />
        <Stat label="Refunds" value={formatMoney(totals.refunds.amountMinor)} />
        <Stat label="Average" value={formatMoney(getAverageSaleMinor(totals))} />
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
  divider: { paddingVertical: spacing.xs },
}));
