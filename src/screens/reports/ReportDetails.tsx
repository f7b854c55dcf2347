import type { ReactElement } from 'react';

import { CARD_BRAND_LABELS, ENTRY_MODE_LABELS } from '../../domain/card';
import { countDays, formatDayRange } from '../../domain/dayRange';
import { PAYMENT_METHOD_LABELS } from '../../domain/payment';
import type { Report } from '../../domain/report';
import { createDateSeries, createHourSeries } from '../../domain/reportSeries';
import { useShop } from '../../state/useShop';
import { BarChart } from './BarChart';
import { BreakdownCard } from './BreakdownCard';
import { MoneyReturnedCard, MoneyTakenCard } from './MoneyCards';
import { SummaryCard } from './SummaryCard';
import { TaxCard } from './TaxCard';
import { TopProductsCard } from './TopProductsCard';

export function ReportDetails({ report }: { report: Report }): ReactElement {
  const staff = useShop((state) => state.staff);
  const { range, totals } = report;
  const hasSales = totals.sales.count > 0;
  // A new key clears the bar that was tapped in another period.
  const rangeKey = formatDayRange(range);
  return (
    <>
      <SummaryCard report={report} />
      {hasSales && countDays(range) > 1 && (
        <BarChart key={`dates ${rangeKey}`} {...createDateSeries(totals.salesByDay, range)} />
      )}
      {hasSales && (
        <BarChart
          key={`hours ${rangeKey}`}
          unit="hour"
          points={createHourSeries(totals.salesByHour)}
        />
      )}
      <BreakdownCard
        title="Card brand"
        breakdown={totals.paymentsByCardBrand}
        labels={CARD_BRAND_LABELS}
      />
      <BreakdownCard
        title="Entry method"
        breakdown={totals.paymentsByEntryMode}
        labels={ENTRY_MODE_LABELS}
      />
      {hasSales && <TopProductsCard range={range} />}
      <BreakdownCard
        title="Cashier"
        breakdown={totals.salesByStaff}
        labels={Object.fromEntries(staff.map(({ id, name }) => [id, name]))}
      />
      <BreakdownCard
        title="Payment method"
        breakdown={totals.paymentsByMethod}
        labels={PAYMENT_METHOD_LABELS}
      />
      <MoneyTakenCard totals={totals} />
      <MoneyReturnedCard totals={totals} />
      <TaxCard totals={totals} />
    </>
  );
}
