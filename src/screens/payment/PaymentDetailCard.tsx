import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Payment } from '../../domain/payment';
import type { Terminal } from '../../domain/terminal';
import { SECOND_MS } from '../../domain/timestamp';
import { useServices } from '../../state/ServicesProvider';
import { useShop } from '../../state/useShop';
import { useTicker } from '../../state/useTicker';
import { PaymentRow } from '../shared/PaymentRow';
import { TERMINAL_BADGES } from '../shared/terminalBadge';
import type { PaymentStage } from './paymentStage';
import { STAGE_APPEARANCES } from './stageAppearance';

interface PaymentDetailCardProps {
  payment: Payment;
  stage: PaymentStage;
}

/** In these stages the payment is more recent evidence than the terminal's stored status. */
const BADGE_OVERRIDES: Partial<Record<PaymentStage, BadgeProps>> = {
  not_responding: { label: 'No reply', tone: 'warning' },
  not_delivered: { label: 'Not reached', tone: 'neutral' },
  rejected: { label: 'Unavailable', tone: 'warning' },
  unlinked: { label: 'Unlinked', tone: 'warning' },
  unlinked_unresolved: { label: 'Unlinked', tone: 'warning' },
};

export function PaymentDetailCard({ payment, stage }: PaymentDetailCardProps): ReactElement {
  const terminal = useShop(({ terminals }) =>
    terminals.find(({ id }) => id === payment.terminalId),
  );
  const { detail } = STAGE_APPEARANCES[stage];

  return (
    <Card isDivided>
      {detail === 'card' && <PaymentRow payment={payment} isAmountShown={false} />}
      {detail === 'lookup' && <LookupRow terminal={terminal} />}
      {detail === 'terminal' && (
        <ListRow
          icon={SmartphoneNfc}
          title={terminal?.name ?? 'Terminal'}
          subtitle="Card terminal"
          badge={BADGE_OVERRIDES[stage] ?? TERMINAL_BADGES[terminal?.status ?? 'unpaired']}
        />
      )}
    </Card>
  );
}

function LookupRow({ terminal }: { terminal: Terminal | undefined }): ReactElement {
  const { checkedAtMonotonicMs, error } = useStore(
    useServices().lookups.paymentTracker.lookupStore,
  );
  const isOnline = useShop((state) => state.isOnline);
  const { monotonicMs } = useTicker();
  const lastCheck =
    checkedAtMonotonicMs !== null &&
    `last ${error ? 'tried' : 'checked'} ${formatElapsedTime(monotonicMs - checkedAtMonotonicMs)}`;

  return (
    <ListRow
      icon={ShieldCheck}
      iconTone="warning"
      title={isOnline ? 'We keep checking for you' : 'Offline. We keep trying'}
      subtitle={[terminal?.name, lastCheck].filter(Boolean).join(' · ')}
    />
  );
}

function formatElapsedTime(elapsedMs: number): string {
  const secondCount = Math.floor(elapsedMs / SECOND_MS);
  return secondCount < 1 ? 'just now' : `${secondCount}\u00A0s\u00A0ago`;
}
