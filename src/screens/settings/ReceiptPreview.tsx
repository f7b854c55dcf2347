import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { SummaryRow } from '../../components/SummaryRow';
import type { PrintoutLine } from '../../documents/printout';
import { createReceiptPreview } from '../../documents/receiptPreview';
import type { Business } from '../../domain/business';
import { findSignedInStaff } from '../../services/access';
import { getCurrentTimestamp } from '../../services/ServiceContext';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness, useShop } from '../../state/useShop';

const ROW_EMPHASES = { row: 'normal', total: 'total', detail: 'small' } as const;

/** A sample receipt with `changes` applied. */
export function ReceiptPreview({ changes }: { changes: Partial<Business> }): ReactElement {
  const { clock } = useServices().context;
  const business = { ...useBusiness(), ...changes };
  const staffName = useShop((state) => findSignedInStaff(state)?.name ?? '');
  const { lines } = createReceiptPreview(business, staffName, getCurrentTimestamp(clock));
  return (
    <>
      <SectionHeader title="Receipt preview" />
      <Card>
        {lines.map((line, index) => (
          <PreviewLine key={index} line={line} />
        ))}
      </Card>
    </>
  );
}

function PreviewLine({ line }: { line: PrintoutLine }): ReactElement {
  switch (line.kind) {
    case 'rule':
      return <Divider />;
    case 'row':
    case 'total':
    case 'detail':
      return (
        <SummaryRow label={line.label} value={line.value} emphasis={ROW_EMPHASES[line.kind]} />
      );
    case 'title':
    case 'stamp':
      return (
        <AppText variant="header" align="center">
          {line.text}
        </AppText>
      );
    case 'centred':
      return <AppText align="center">{line.text}</AppText>;
    case 'heading':
    case 'note':
      return (
        <AppText variant="meta" tone="secondary">
          {line.text}
        </AppText>
      );
  }
}
