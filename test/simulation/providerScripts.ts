import type { RefundScript } from '../square/mock/MockPayments';
import { MINUTE_MS } from '../square/mock/MockState';
import {
  CHECKOUT_DEADLINE_MS,
  type ApprovalOptions,
  type TerminalScript,
} from '../square/mock/MockTerminal';
import type { World } from './World';

/** Makes the customers, the terminals and the refund processing of the mock random. */
export function installProviderScripts(world: World) {
  const { terminal, payments } = world.mock;
  terminal.scriptCheckout = ({ id, reference_id, amount_money }) => {
    const script = drawCheckoutScript(world, amount_money.amount);
    world.logEvent(`terminal: ${id} for ${reference_id} plays ${JSON.stringify(script)}`);
    return script;
  };
  terminal.scriptCancel = ({ id }) => {
    const afterMs = world.random.getInteger(100, 5_000);
    const script = world.pickWeighted<TerminalScript>([
      [7, [{ afterMs, type: 'confirm_cancel' }]],
      [2, [{ afterMs, type: 'approve' }]],
      [1, []],
    ]);
    world.logEvent(`terminal: the cancel of ${id} plays ${JSON.stringify(script)}`);
    return script;
  };
  payments.scriptRefund = () => {
    const afterMs = world.random.getInteger(500, world.random.pickItem([5_000, 5 * MINUTE_MS]));
    return world.pickWeighted<RefundScript>([
      [7, { afterMs, status: 'COMPLETED' }],
      [1, { afterMs, status: 'REJECTED' }],
      [1, { afterMs, status: 'FAILED' }],
      [1, 'decline_immediately'],
    ]);
  };
}

function drawApprovalOptions(world: World, requestedMinor: number) {
  const { random } = world;
  return world.pickWeighted<ApprovalOptions>([
    [10, { source: random.pickItem(['chip', 'contactless', 'apple_pay', 'swipe']) }],
    [1, { source: random.pickItem(['interac', 'no_card_details']) }],
    [2, { captureDelayMs: random.getInteger(500, 20_000) }],
    [
      3,
      {
        paymentIds: random.pickItem([
          'failed_first',
          'nonexistent_last',
          'only_nonexistent',
          'delayed',
        ]),
      },
    ],
    [1, { tipMinor: random.getInteger(1, 200) }],
    [1, { amountMinor: random.getInteger(1, requestedMinor) }],
  ]);
}

function drawCheckoutScript(world: World, requestedMinor: number): TerminalScript {
  const { random } = world;
  const shownMs = random.getInteger(200, random.pickItem([2_000, 2_000, 2_000, 20_000]));
  const firstMs = shownMs + random.getInteger(500, 6_000);
  const secondMs = firstMs + random.getInteger(1_000, 15_000);
  const lateDelayMs = random.getInteger(500, random.pickItem([10_000, MINUTE_MS, 12 * MINUTE_MS]));
  const options = drawApprovalOptions(world, requestedMinor);
  const approve = { type: 'approve', ...options } as const;
  const approveLate = { type: 'approve_late', ...options } as const;

  const buyerSteps = world.pickWeighted<TerminalScript>([
    [10, [{ afterMs: firstMs, ...approve }]],
    [
      2,
      [
        { afterMs: firstMs, type: 'authorise' },
        { afterMs: secondMs, ...approve },
      ],
    ],
    [
      1,
      [
        { afterMs: firstMs, type: 'authorise' },
        { afterMs: secondMs, type: 'buyer_cancel' },
      ],
    ],
    [
      3,
      [
        { afterMs: firstMs, type: 'decline' },
        { afterMs: secondMs, ...approve },
      ],
    ],
    [
      1,
      [
        { afterMs: firstMs, type: 'decline' },
        { afterMs: secondMs, type: 'buyer_cancel' },
      ],
    ],
    [1, [{ afterMs: firstMs, type: 'decline' }]],
    [1, [{ afterMs: firstMs, type: 'buyer_cancel' }]],
    [
      3,
      [
        { afterMs: firstMs, type: 'buyer_cancel' },
        { afterMs: firstMs + lateDelayMs, ...approveLate },
      ],
    ],
    [1, [{ afterMs: CHECKOUT_DEADLINE_MS + lateDelayMs, ...approveLate }]],
    [1, []],
  ]);
  return [{ afterMs: shownMs, type: 'show' }, ...buyerSteps];
}
