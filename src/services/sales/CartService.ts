import { AppError } from '../../domain/AppError';
import {
  addCartItem,
  createDraftSale,
  editCart,
  updateCartLine,
  type CartItem,
} from '../../domain/cart';
import { amountMinorSchema, nameSchema, parseInput, percentSchema } from '../../domain/fields';
import type { Discount } from '../../domain/pricing';
import type { Product } from '../../domain/product';
import { CUSTOM_AMOUNT_NAME } from '../../domain/productTotals';
import {
  discountSchema,
  findBlockingPayment,
  isSaleEditable,
  isSaleOpen,
  type Sale,
  type SaleLine,
} from '../../domain/sale';
import type { Transaction } from '../../storage/Transaction';
import { requireManager, requireStaff } from '../access';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { assertTillIdle, runTillOperation } from '../tillOperation';
import { assertOpen, getOpenCart, stageVoid } from './saleChanges';

/**
 * The sale at the till, and the open sales. An edit changes `ShopState.cart` before its method
 * returns; the promise settles when the edit is stored.
 */
export class CartService {
  constructor(private readonly context: ServiceContext) {}

  /** `openPriceMinor` is required for an open-price product. */
  async addProduct(product: Product, openPriceMinor?: number): Promise<void> {
    const unitPriceMinor = product.isOpenPrice ? openPriceMinor : product.priceMinor;
    if (unitPriceMinor === undefined) throw new AppError('invalid_input', 'Enter a price.');
    const { id: productId, name, taxRatePct } = product;
    await this.addItem({ productId, name, unitPriceMinor, taxRatePct });
  }

  async addCustomAmount(item: {
    amountMinor: number;
    taxRatePct: number;
    name?: string;
  }): Promise<void> {
    await this.addItem({
      productId: null,
      name: parseInput(nameSchema, item.name?.trim() || CUSTOM_AMOUNT_NAME),
      unitPriceMinor: parseInput(amountMinorSchema, item.amountMinor),
      taxRatePct: parseInput(percentSchema, item.taxRatePct),
    });
  }

  /** A quantity of 0 removes the line. Removing the last line clears the cart. */
  async setLineQuantity(lineId: string, qty: number): Promise<void> {
    const { cart } = this.context.store.getState();
    const isLastLine = cart?.lines.length === 1 && cart.lines[0]?.id === lineId;
    if (qty === 0 && isLastLine && isSaleEditable(cart)) await this.cancelSale();
    else await this.applyEdit((sale) => updateCartLine(sale, lineId, { qty }));
  }

  /** Changes several fields of a line in one edit, so that a refusal changes none of them. */
  async updateLine(
    lineId: string,
    fields: Pick<SaleLine, 'qty' | 'discount' | 'taxRatePct'>,
  ): Promise<void> {
    const changes = {
      qty: fields.qty,
      discount: parseInput(discountSchema.nullable(), fields.discount),
      taxRatePct: parseInput(percentSchema, fields.taxRatePct),
    };
    await this.applyEdit((sale) => updateCartLine(sale, lineId, changes));
  }

  async setSaleDiscount(discount: Discount | null): Promise<void> {
    const changes = { discount: parseInput(discountSchema.nullable(), discount) };
    await this.applyEdit((sale) => editCart(sale, changes));
  }

  /** Deletes the cart if it is a draft. A sale with any payment attempt is voided and kept. */
  cancelSale(): Promise<void> {
    return this.runTransaction(async (transaction) => {
      this.stageDiscard(transaction, await getOpenCart(transaction));
    });
  }

  /** The manager's form of `cancelSale`, for any open sale. */
  voidOpenSale(saleId: string): Promise<void> {
    return this.runTransaction(async (transaction) => {
      requireManager(transaction.state);
      this.stageDiscard(transaction, assertOpen(await transaction.getSale(saleId)));
    });
  }

  saveForLater(): Promise<void> {
    return this.runTransaction(async (transaction) => {
      await stageRelease(transaction);
      transaction.setCart(null);
    });
  }

  /** Brings an open sale to the till. The sale that was there moves to the open sales. */
  resumeSale(saleId: string): Promise<void> {
    return this.runTransaction(async (transaction) => {
      if (transaction.state.cart?.id === saleId) return;
      await stageRelease(transaction);
      transaction.setCart(assertOpen(await transaction.getSale(saleId)));
    });
  }

  /** Removes a paid sale from the till at once, even if storage is failing. */
  startNextSale(): void {
    const { store, database } = this.context;
    const { cart } = store.getState();
    if (!cart || isSaleOpen(cart)) return;
    store.setState({ cart: null });
    // Every commit stores the cart's id. If this one fails, a restart only shows the receipt again.
    database.transact(() => undefined).catch(() => undefined);
  }

  private addItem(item: CartItem): Promise<void> {
    this.startNextSale();
    const { store, database, clock } = this.context;
    const state = store.getState();
    const staffId = requireStaff(state).id;
    const sale =
      state.cart ??
      createDraftSale({
        id: database.allocateSaleId(),
        staffId,
        createdAt: getCurrentTimestamp(clock),
      });
    return this.saveEdit(addCartItem(sale, item));
  }

  private async applyEdit(edit: (sale: Sale) => Sale): Promise<void> {
    const state = this.context.store.getState();
    requireStaff(state);
    if (state.cart && isSaleOpen(state.cart)) await this.saveEdit(edit(state.cart));
  }

  private saveEdit(editedSale: Sale): Promise<void> {
    assertTillIdle(this.context);
    this.context.store.setState({ cart: editedSale });
    return this.context.database.transact(async (transaction) => {
      transaction.saveSale(await transaction.getSale(editedSale.id));
    });
  }

  private stageDiscard(transaction: Transaction, sale: Sale): void {
    assertNoBlockingPayment(sale);
    if (sale.status === 'draft') transaction.deleteDraft(sale);
    else stageVoid(this.context, transaction, sale);
  }

  private runTransaction(work: (transaction: Transaction) => Promise<void>): Promise<void> {
    return runTillOperation(this.context, () =>
      this.context.database.transact((transaction) => {
        requireStaff(transaction.state);
        return work(transaction);
      }),
    );
  }
}

/** Stores the open sale at the till, with any unsaved edits, so that another can replace it. */
async function stageRelease(transaction: Transaction): Promise<void> {
  const { cart } = transaction.state;
  if (!cart || !isSaleOpen(cart)) return;
  const sale = await transaction.getSale(cart.id);
  assertNoBlockingPayment(sale);
  transaction.saveSale(sale);
}

function assertNoBlockingPayment(sale: Sale): void {
  if (findBlockingPayment(sale)) {
    throw new AppError('conflict', 'This sale has a card payment that is still being checked.');
  }
}
