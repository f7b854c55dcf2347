import { AppError } from '../../domain/AppError';
import type { Business } from '../../domain/business';
import { parseInput } from '../../domain/fields';
import { currencySchema } from '../../domain/shopCurrencies';
import { countUnresolvedWork } from '../../domain/unresolvedWork';
import { requireBusiness, type ShopState } from '../../storage/ShopState';
import type { AccountLocation } from '../../terminal/TerminalService';
import { callProvider, unwrapResult } from '../callProvider';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { stageCurrency } from '../settings/stageCurrency';
import { requireManagerOrSetup } from '../setup/setupAccess';
import { stageUnpairAll } from './terminalChanges';

/** An authorised account is linked only once it has a location in the shop's currency. */
export type LinkOutcome =
  | { kind: 'linked' }
  | { kind: 'cancelled' }
  | { kind: 'no_location' }
  | { kind: 'choose_location'; locations: AccountLocation[] }
  | { kind: 'currency_mismatch'; accountCurrency: string };

export class AccountService {
  constructor(private readonly context: ServiceContext) {}

  /** Accepts any account. One other than the last unpairs every terminal. */
  async linkAccount(): Promise<LinkOutcome> {
    const state = this.requireAccess();
    requireNoUnresolvedWork(state);
    // Authorising replaces the stored tokens, and no card may be charged while that happens.
    if (this.business.linkedAt !== null)
      throw new AppError('conflict', 'Unlink the current account first.');
    return this.authoriseAccount(null);
  }

  /** Accepts only the account linked last, and keeps its location and terminals. */
  async relinkAccount(): Promise<LinkOutcome> {
    this.requireAccess();
    const { accountRef } = this.business;
    return accountRef === null ? this.linkAccount() : this.authoriseAccount(accountRef);
  }

  /** Repeats the location check of an account that is already authorised. */
  async continueLink(): Promise<LinkOutcome> {
    this.requireAccess();
    return this.resolveLocation();
  }

  /** Resolves a currency mismatch by changing the shop's currency. */
  async adoptAccountCurrency(currency: string): Promise<LinkOutcome> {
    this.requireAccess();
    await this.context.database.transact((transaction) =>
      stageCurrency(transaction, parseInput(currencySchema, currency)),
    );
    return this.resolveLocation();
  }

  /** The locations that take cards in the shop's currency. */
  async listLocations(): Promise<AccountLocation[]> {
    this.requireAccess();
    const locations = await this.fetchLocations();
    return locations.filter(({ currency }) => currency === this.business.currency);
  }

  async selectLocation(location: AccountLocation): Promise<void> {
    this.requireAccess();
    await this.saveLocation(location);
  }

  /** Keeps the location and terminals for a later relink. It revokes nothing at the provider. */
  async unlinkAccount(): Promise<void> {
    await this.context.database.transact((transaction) => {
      requireManagerOrSetup(transaction.state);
      requireNoUnresolvedWork(transaction.state);
      transaction.updateBusiness({ linkedAt: null });
    });
    unwrapResult(await this.context.terminalService.unlinkAccount());
  }

  private get business(): Business {
    return requireBusiness(this.context.store.getState());
  }

  private requireAccess(): ShopState {
    const state = this.context.store.getState();
    requireManagerOrSetup(state);
    return state;
  }

  /** The role is not checked again, because the idle lock can begin while the browser is open. */
  private async authoriseAccount(requiredAccountRef: string | null): Promise<LinkOutcome> {
    const result = await this.context.terminalService.authoriseAccount({ requiredAccountRef });
    if (!result.ok && result.error.code === 'authorisation_cancelled') return { kind: 'cancelled' };
    const { accountRef, accountName } = unwrapResult(result);
    await this.context.database.transact((transaction) => {
      if (accountRef !== transaction.business.accountRef) {
        stageUnpairAll(transaction);
        transaction.updateBusiness({ locationId: null, locationName: null });
      }
      transaction.updateBusiness({ accountRef, accountName });
    });
    return this.resolveLocation();
  }

  private async resolveLocation(): Promise<LinkOutcome> {
    const allLocations = await this.fetchLocations();
    const [firstLocation] = allLocations;
    if (!firstLocation) return { kind: 'no_location' };

    const { currency, locationId } = this.business;
    const locations = allLocations.filter((location) => location.currency === currency);
    if (locations.length === 0)
      return { kind: 'currency_mismatch', accountCurrency: firstLocation.currency };

    // Moving to another location unpairs the terminals, so that is always the manager's choice.
    const isFirstAndOnly = locationId === null && locations.length === 1;
    const location = isFirstAndOnly ? locations[0] : locations.find(({ id }) => id === locationId);
    if (!location) return { kind: 'choose_location', locations };
    await this.saveLocation(location);
    return { kind: 'linked' };
  }

  private async fetchLocations(): Promise<AccountLocation[]> {
    return unwrapResult(await callProvider(this.context, (provider) => provider.listLocations()));
  }

  private saveLocation({ id, name, currency }: AccountLocation): Promise<void> {
    const linkedAt = getCurrentTimestamp(this.context.clock);
    return this.context.database.transact((transaction) => {
      if (currency !== transaction.business.currency)
        throw new AppError(
          'conflict',
          `${name} takes ${currency}, which isn’t this shop’s currency.`,
        );
      if (id !== transaction.business.locationId) stageUnpairAll(transaction);
      transaction.updateBusiness({ linkedAt, locationId: id, locationName: name });
    });
  }
}

function requireNoUnresolvedWork(state: ShopState): void {
  if (countUnresolvedWork(state.activeSales) > 0) {
    throw new AppError(
      'conflict',
      'A card payment or refund is still being checked, and only this account can confirm it. Settle it first.',
    );
  }
}
