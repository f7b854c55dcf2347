import { AppError } from '../../domain/AppError';
import type { Business } from '../../domain/business';
import {
  businessDetailsFormSchema,
  deleteConfirmationSchema,
  receiptFooterFormSchema,
  type BusinessDetailsForm,
} from '../../domain/businessForms';
import { parseInput, percentSchema } from '../../domain/fields';
import { currencySchema } from '../../domain/shopCurrencies';
import { requireManager } from '../access';
import type { ServiceContext } from '../ServiceContext';
import { transactAsManager } from '../transactAsManager';
import { eraseShop } from './eraseShop';
import { stageCurrency } from './stageCurrency';

const MAX_TAX_RATE_COUNT = 20;

export class SettingsService {
  constructor(private readonly context: ServiceContext) {}

  saveBusinessDetails(form: BusinessDetailsForm): Promise<void> {
    return this.updateBusiness(() => parseInput(businessDetailsFormSchema, form));
  }

  saveReceiptFooter(receiptFooter: string): Promise<void> {
    return this.updateBusiness(() => parseInput(receiptFooterFormSchema, { receiptFooter }));
  }

  setAppearance(appearance: Business['appearance']): Promise<void> {
    return this.updateBusiness(() => ({ appearance }));
  }

  changeCurrency(currency: string): Promise<void> {
    return transactAsManager(this.context, (transaction) =>
      stageCurrency(transaction, parseInput(currencySchema, currency)),
    );
  }

  addTaxRate(taxRatePct: number): Promise<void> {
    return this.updateBusiness(({ taxRatesPct }) => {
      parseInput(percentSchema, taxRatePct);
      if (taxRatesPct.includes(taxRatePct))
        throw new AppError('invalid_input', `${taxRatePct}% is already in the list.`);
      if (taxRatesPct.length >= MAX_TAX_RATE_COUNT)
        throw new AppError(
          'invalid_input',
          `You can have ${MAX_TAX_RATE_COUNT} rates. Remove one first.`,
        );
      return { taxRatesPct: [...taxRatesPct, taxRatePct].sort((left, right) => right - left) };
    });
  }

  /** Products keep their own rate. */
  removeTaxRate(taxRatePct: number): Promise<void> {
    return this.updateBusiness(({ taxRatesPct, defaultTaxRatePct }) => {
      if (taxRatePct === defaultTaxRatePct)
        throw new AppError('conflict', 'Choose another default rate first.');
      return { taxRatesPct: taxRatesPct.filter((ratePct) => ratePct !== taxRatePct) };
    });
  }

  setDefaultTaxRate(taxRatePct: number): Promise<void> {
    return this.updateBusiness(({ taxRatesPct }) => {
      if (!taxRatesPct.includes(taxRatePct))
        throw new AppError('not_found', 'Add this rate to the list first.');
      return { defaultTaxRatePct: taxRatePct };
    });
  }

  async deleteAllData(confirmationText: string): Promise<void> {
    requireManager(this.context.store.getState());
    parseInput(deleteConfirmationSchema, confirmationText);
    await eraseShop(this.context);
  }

  private updateBusiness(getChanges: (business: Business) => Partial<Business>): Promise<void> {
    return transactAsManager(this.context, (transaction) =>
      transaction.updateBusiness(getChanges(transaction.business)),
    );
  }
}
