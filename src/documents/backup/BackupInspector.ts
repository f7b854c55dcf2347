import { findBlockingPayment, isSaleOpen, type Sale } from '../../domain/sale';
import { createEditedFileError } from './backupErrors';
import { backupRecordTypeSchema, type BackupBatch, type BackupRecord } from './backupFormat';

/** Everything in a backup besides its products, shifts and sales, and what a restore will find open. */
export interface BackupOverview {
  business: BackupRecord<'business'>;
  staff: BackupBatch['staff'];
  terminals: BackupBatch['terminal'];
  categories: BackupBatch['category'];
  omittedKeys: string[];
  openShiftIds: string[];
  /** Excludes sales with an unresolved payment. */
  openSaleCount: number;
  unresolvedPaymentCount: number;
}

/** The most bits that keep a word a small integer in every engine. */
const BITS_PER_WORD = 30;

/** One bit per member, so that the numbers of 100,000 sales take a few thousand entries. */
class IntegerSet {
  private readonly words = new Map<number, number>();

  /** Returns false if `value` was already a member. */
  add(value: number): boolean {
    const wordIndex = Math.floor(value / BITS_PER_WORD);
    const word = this.words.get(wordIndex) ?? 0;
    const bit = 1 << (value % BITS_PER_WORD);
    this.words.set(wordIndex, word | bit);
    return (word & bit) === 0;
  }
}

/** Checks the rules that span records, and collects the overview. */
export class BackupInspector {
  private readonly businesses: BackupBatch['business'] = [];
  private readonly overview: Omit<BackupOverview, 'business'> = {
    staff: [],
    terminals: [],
    categories: [],
    omittedKeys: [],
    openShiftIds: [],
    openSaleCount: 0,
    unresolvedPaymentCount: 0,
  };
  private readonly recordKeys = new Set<string>();
  private readonly saleIds = new IntegerSet();
  private readonly receiptNos = new IntegerSet();
  private readonly sequenceNos = new IntegerSet();
  private highestReceiptNo = 0;

  addBatch(batch: BackupBatch): void {
    const { overview } = this;
    for (const type of backupRecordTypeSchema.options) {
      if (type !== 'sale') batch[type].forEach(({ id }) => this.addRecordId(type, id));
    }
    batch.sale.forEach((sale) => this.addSale(sale));
    this.businesses.push(...batch.business);
    overview.staff.push(...batch.staff);
    overview.terminals.push(...batch.terminal);
    overview.categories.push(...batch.category);
    overview.omittedKeys.push(...batch.omission.map(({ id }) => id));
    for (const { id, status } of batch.shift) {
      if (status === 'open') overview.openShiftIds.push(id);
    }
  }

  finish(): BackupOverview {
    const [business] = this.businesses;
    if (!business || this.businesses.length > 1)
      throw createEditedFileError('it doesn’t hold exactly one shop');
    if (business.nextReceiptNo <= this.highestReceiptNo)
      throw createEditedFileError('its next receipt number has already been used');
    if (listBackupManagers(this.overview).length === 0)
      throw createEditedFileError('it has no manager');
    return { ...this.overview, business };
  }

  private addRecordId(type: string, id: string): void {
    const key = `${type}/${id}`;
    if (this.recordKeys.has(key)) throw createEditedFileError(`a ${type} record appears twice`);
    this.recordKeys.add(key);
  }

  private addSale(sale: Sale): void {
    const { id, receiptNo, closure } = sale;
    if (!this.saleIds.add(Number(id))) throw createEditedFileError('a sale appears twice');
    if (receiptNo !== null && !this.receiptNos.add(receiptNo))
      throw createEditedFileError(`receipt number ${receiptNo} appears twice`);
    if (closure && !this.sequenceNos.add(closure.sequenceNo))
      throw createEditedFileError('two sales have the same position in the history');

    this.highestReceiptNo = Math.max(this.highestReceiptNo, receiptNo ?? 0);
    if (findBlockingPayment(sale)) this.overview.unresolvedPaymentCount += 1;
    else if (isSaleOpen(sale)) this.overview.openSaleCount += 1;
  }
}

export function listBackupManagers({ staff }: Pick<BackupOverview, 'staff'>): BackupBatch['staff'] {
  return staff.filter(({ role, active }) => role === 'manager' && active);
}
