import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Simulator } from '../simulator/Simulator';
import type { CheckoutOutcome, RefundOutcome } from '../terminal/fakeState';
import { PanelButton, PanelSection } from './PanelControls';

const CARD_OUTCOMES: [label: string, outcome: CheckoutOutcome][] = [
  ['Approve', { kind: 'approve' }],
  ['Decline', { kind: 'decline', reason: 'Insufficient funds' }],
  ['Keep waiting', { kind: 'hold' }],
  ['Drop network', { kind: 'drop_network' }],
  ['Paid on lookup', { kind: 'complete_on_lookup' }],
  ['Buyer cancels', { kind: 'buyer_cancels' }],
  ['Busy', { kind: 'busy' }],
  ['Switched off', { kind: 'offline' }],
  ['No response', { kind: 'unresponsive' }],
];

const REFUND_OUTCOMES: [label: string, outcome: RefundOutcome][] = [
  ['Complete', 'complete'],
  ['Fail', 'fail'],
  ['Stay pending', 'stay_pending'],
  ['Too old', 'too_old'],
  ['Needs the card', 'needs_card'],
  ['Lose response', 'lose_response'],
];

export function TerminalSections({ simulator }: { simulator: Simulator }): ReactElement {
  const { terminal } = simulator;
  const { terminalSettings, isAccountLinked } = useStore(simulator.status);
  const { nextOutcome, nextRefundOutcome, isNetworkAvailable } = terminalSettings;

  return (
    <>
      <PanelSection title="Next card payment">
        {CARD_OUTCOMES.map(([label, outcome]) => (
          <PanelButton
            key={label}
            label={label}
            isSelected={outcome.kind === nextOutcome.kind}
            onPress={() => terminal.setNextOutcome(outcome)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Right now">
        <PanelButton
          label={isNetworkAvailable ? 'Cut the network' : 'Restore the network'}
          onPress={() => simulator.setOnline(!isNetworkAvailable)}
        />
        <PanelButton label="Present the card" onPress={() => terminal.completeCheckout()} />
        <PanelButton
          label="Complete pending refunds"
          onPress={() => terminal.settlePendingRefunds('completed')}
        />
        {isAccountLinked && (
          <PanelButton label="Revoke the account" onPress={() => terminal.revokeAccount()} />
        )}
      </PanelSection>
      <PanelSection title="Next refund">
        {REFUND_OUTCOMES.map(([label, outcome]) => (
          <PanelButton
            key={label}
            label={label}
            isSelected={outcome === nextRefundOutcome}
            onPress={() => terminal.configure({ nextRefundOutcome: outcome })}
          />
        ))}
      </PanelSection>
    </>
  );
}
