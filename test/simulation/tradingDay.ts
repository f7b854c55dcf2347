import { AppError } from '../../src/domain/AppError';
import { isRefundBlocking } from '../../src/domain/refund';
import { findBlockingPayment, isSaleOpen } from '../../src/domain/sale';
import type { ShopState } from '../../src/storage/ShopState';
import { MINUTE_MS } from '../square/mock/MockState';
import { injectEnvironmentFault } from './environmentFaults';
import type { SimulatedDevice } from './SimulatedDevice';
import { StaffActions, type ActionName } from './StaffActions';
import { addCount, type Counts, type WeightedItems, type World } from './World';

type Actions = WeightedItems<ActionName>;

const BETWEEN_SALES: Actions = [
  [20, 'addItem'],
  [10, 'refundSale'],
  [3, 'repayPayment'],
  [2, 'resumeSale'],
  [2, 'abandonPayment'],
  [1, 'switchUser'],
  [1, 'closeShift'],
  [1, 'moveCash'],
  [1, 'voidOpenSale'],
  [1, 'lockApp'],
  [1, 'returnToForeground'],
];
const WITH_OPEN_SALE: Actions = [
  [18, 'chargeCard'],
  [4, 'chargeCardInPart'],
  [4, 'takeCash'],
  [2, 'takeCashInPart'],
  [2, 'addItem'],
  [1, 'saveForLater'],
  [1, 'cancelSale'],
];
const DURING_PAYMENT: Actions = [
  [5, 'checkNow'],
  [4, 'cancelPayment'],
  [3, 'retryPayment'],
  [3, 'openPaymentScreen'],
  [1, 'leavePaymentScreen'],
  [3, 'serveNextCustomer'],
  [2, 'takeCashInstead'],
  [2, 'takeCash'],
  [1, 'chargeCard'],
  [1, 'abandonPayment'],
];
const ALL_ACTIONS: Actions = [...BETWEEN_SALES, ...WITH_OPEN_SALE, ...DURING_PAYMENT];

/** The upper bound of the pause after a step. The shortest overlap the step with the next one. */
const PAUSE_LIMITS_MS: WeightedItems<number> = [
  [10, 20],
  [25, 1_000],
  [45, 8_000],
  [17, 30_000],
  [2, 6 * MINUTE_MS],
  [1, 20 * MINUTE_MS],
];

function chooseAction(world: World, state: ShopState): ActionName {
  const { random } = world;
  const { session, business, cart, activeSales } = state;
  if (!session) return 'switchUser';
  if (random.hasOccurred(0.15)) return world.pickWeighted(ALL_ACTIONS);
  if (!business?.linkedAt && random.hasOccurred(0.4)) return 'relinkAccount';
  if (!session.shiftId) return 'enterShift';
  const hasPendingRefund = activeSales.some(({ refunds }) => refunds.some(isRefundBlocking));
  if (hasPendingRefund && random.hasOccurred(0.1)) return 'abandonRefund';
  if (!cart || !isSaleOpen(cart)) return world.pickWeighted(BETWEEN_SALES);
  if (cart.originalSaleId !== null) return 'takeCash';
  return world.pickWeighted(findBlockingPayment(cart) ? DURING_PAYMENT : WITH_OPEN_SALE);
}

/** Plays random actions under faults. Returns how often each action succeeded. */
export async function playTradingDay(world: World, device: SimulatedDevice) {
  const { random, clock } = world;
  const actionCounts: Counts = {};
  let staff: StaffActions | undefined;

  async function performAction(actions: StaffActions, name: ActionName) {
    world.logEvent(`staff: ${name}`);
    try {
      await actions[name]();
      addCount(actionCounts, name);
    } catch (error) {
      if (error instanceof AppError) world.logEvent(`app: refuses ${name}: ${error.message}`);
      else world.addViolations(0, [`${name} threw ${(error as Error).stack}`]);
    }
  }

  world.faultRate = random.pickItem([0.3, 1, 1, 1.8]);
  for (let stepCount = random.getInteger(30, 70); stepCount > 0; stepCount -= 1) {
    injectEnvironmentFault(world, device);
    const { services } = device;
    if (services) {
      if (staff?.services !== services) staff = new StaffActions(world, device, services);
      const name = chooseAction(world, staff.state);
      // Not awaited: the next action can overlap this one, and a kill leaves it pending forever.
      void performAction(staff, name);
      if (random.hasOccurred(0.08)) void performAction(staff, name);
    } else {
      void device.launchApp();
    }
    await clock.advanceBy(random.getInteger(0, world.pickWeighted(PAUSE_LIMITS_MS)));
  }
  staff?.leavePaymentScreen();
  return actionCounts;
}
