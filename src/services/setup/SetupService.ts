import { AppError } from '../../domain/AppError';
import { createBusiness, type Business } from '../../domain/business';
import { shopFormSchema, type ShopForm } from '../../domain/businessForms';
import { nameSchema, parseInput } from '../../domain/fields';
import { pinSchema } from '../../domain/pinPolicy';
import type { Transaction } from '../../storage/Transaction';
import { createCredential, createRecoveryCode } from '../credentials';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { eraseShop } from '../settings/eraseShop';
import { stageCurrency } from '../settings/stageCurrency';
import { requireSetupInProgress } from './setupAccess';

type SetupStep = Business['setupStep'];

/** The first run. Each step is stored as it is completed, and can be repeated to correct it. */
export class SetupService {
  constructor(private readonly context: ServiceContext) {}

  async saveShop(form: ShopForm): Promise<void> {
    const { database, store, crypto, clock } = this.context;
    const fields = parseInput(shopFormSchema, form);
    const business = createBusiness({
      ...fields,
      id: crypto.createUuid(),
      carryOverLedgerId: crypto.createUuid(),
      createdAt: getCurrentTimestamp(clock),
    });
    if (!store.getState().business) {
      return database.createShop(async () => ({
        business,
        staff: [],
        terminals: [],
        categories: [],
      }));
    }
    return this.transactInSetup((transaction) => {
      requireNewShop(transaction);
      const { name, currency, defaultTaxRatePct, taxRatesPct } = business;
      stageCurrency(transaction, currency);
      transaction.updateBusiness({ name, defaultTaxRatePct, taxRatesPct });
    });
  }

  async saveManager(input: { name: string; pin: string }): Promise<void> {
    const { crypto } = this.context;
    const name = parseInput(nameSchema, input.name);
    const credential = await createCredential(crypto, parseInput(pinSchema, input.pin));
    const id = crypto.createUuid();
    await this.transactInSetup((transaction) => {
      requireNewShop(transaction);
      transaction.saveRecords({
        staff: [{ ...credential, id, name, role: 'manager', active: true }],
      });
      advanceStep(transaction, 'manager', 'recovery_code');
    });
  }

  async renameManager(nameText: string): Promise<void> {
    const name = parseInput(nameSchema, nameText);
    await this.transactInSetup((transaction) => {
      requireNewShop(transaction);
      const staff = transaction.state.staff.map((manager) => ({ ...manager, name }));
      transaction.saveRecords({ staff });
    });
  }

  /** Only its hash is stored, so a code that was never acknowledged is replaced by the next call. */
  async issueRecoveryCode(): Promise<string> {
    const { crypto } = this.context;
    const code = createRecoveryCode(crypto);
    const recoveryCredential = await createCredential(crypto, code);
    await this.transactInSetup((transaction) => {
      requireStep(transaction, ['recovery_code']);
      transaction.updateBusiness({ recoveryCredential });
    });
    return code;
  }

  acknowledgeRecoveryCode(): Promise<void> {
    return this.transactInSetup((transaction) => {
      if (!transaction.business.recoveryCredential) throw createStepOrderError();
      advanceStep(transaction, 'recovery_code', 'account');
    });
  }

  completeAccountStep(): Promise<void> {
    return this.transactInSetup((transaction) => advanceStep(transaction, 'account', 'terminal'));
  }

  /** Linking and pairing are optional, so either step can end Setup. */
  finishSetup(): Promise<void> {
    return this.transactInSetup((transaction) => {
      requireStep(transaction, ['account', 'terminal']);
      transaction.updateBusiness({ setupStep: 'done' });
    });
  }

  async discardSetup(): Promise<void> {
    requireSetupInProgress(this.context.store.getState());
    await eraseShop(this.context);
  }

  private transactInSetup(work: (transaction: Transaction) => void): Promise<void> {
    return this.context.database.transact((transaction) => {
      requireSetupInProgress(transaction.state);
      work(transaction);
    });
  }
}

/** Repeating an earlier step leaves the progress as it is. */
function advanceStep(
  transaction: Transaction,
  completedStep: SetupStep,
  nextStep: SetupStep,
): void {
  if (transaction.business.setupStep === completedStep)
    transaction.updateBusiness({ setupStep: nextStep });
}

/** The first two steps would replace the tax rates and the staff of a restored shop. */
function requireNewShop(transaction: Transaction): void {
  if (transaction.business.restoredAt) throw createStepOrderError();
}

function requireStep(transaction: Transaction, allowedSteps: SetupStep[]): void {
  if (!allowedSteps.includes(transaction.business.setupStep)) throw createStepOrderError();
}

function createStepOrderError(): AppError {
  return new AppError(
    'conflict',
    'This step isn’t available now. Go back and continue from there.',
  );
}
