import type { Unsubscribe } from '../../platform/interfaces';
import type { ServiceContext } from '../ServiceContext';
import { PaymentTracker } from './PaymentTracker';
import { Poller } from './Poller';
import { RefundTracker } from './RefundTracker';

/** Owns all polling of the provider. It runs behind the PIN lock and needs no screen. */
export class LookupService {
  readonly paymentTracker: PaymentTracker;
  readonly refundTracker: RefundTracker;
  private readonly poller: Poller;

  constructor(private readonly context: ServiceContext) {
    this.poller = new Poller(context.clock, context.crypto);
    this.paymentTracker = new PaymentTracker(context, this.poller);
    this.refundTracker = new RefundTracker(context, this.poller);
  }

  /** Looks up outstanding work now, on reconnect, on foreground and after each link. */
  start(): Unsubscribe {
    const { store, lifecycle } = this.context;
    this.poller.start();
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      const linkedAt = state.business?.linkedAt;
      if (linkedAt && linkedAt !== previousState.business?.linkedAt) void this.lookUpAll('all');
      else if (state.isOnline && !previousState.isOnline) void this.lookUpAll('recent');
    });
    const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
      if (isForeground) void this.lookUpAll('recent');
    });
    void this.lookUpAll('all');

    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
      this.poller.stop();
    };
  }

  /** Resolves after one attempt for each payment and refund. Never rejects. */
  async lookUpAll(scope: 'recent' | 'all'): Promise<void> {
    await Promise.all([this.paymentTracker.lookUpAll(scope), this.refundTracker.lookUpAll()]);
  }
}
