import { parseInput } from '../../domain/fields';
import { pinSchema } from '../../domain/pinPolicy';
import type { Staff } from '../../domain/staff';
import { createStaffDetailsSchema, type StaffDetails } from '../../domain/staffRules';
import type { Transaction } from '../../storage/Transaction';
import { isManagerSignedIn } from '../access';
import { createCredential, createRecoveryCode } from '../credentials';
import type { ServiceContext } from '../ServiceContext';
import { transactAsManager } from '../transactAsManager';
import { updateStaffMember } from './staffRecords';

/** Staff are disabled, never deleted, because past sales and shifts refer to them. */
export class StaffService {
  constructor(private readonly context: ServiceContext) {}

  async addStaff(details: StaffDetails, pin: string): Promise<Staff> {
    const { crypto } = this.context;
    const credential = await createCredential(crypto, parseInput(pinSchema, pin));
    const id = crypto.createUuid();
    return transactAsManager(this.context, (transaction) => {
      const { staff } = transaction.state;
      const parsedDetails = parseInput(createStaffDetailsSchema(staff), details);
      const member = { id, active: true, ...parsedDetails, ...credential };
      transaction.saveRecords({ staff: [...staff, member] });
      return member;
    });
  }

  updateDetails(staffId: string, details: StaffDetails): Promise<Staff> {
    return this.changeAccess((transaction) => {
      const schema = createStaffDetailsSchema(transaction.state.staff, staffId);
      return updateStaffMember(transaction, staffId, parseInput(schema, details));
    });
  }

  setActive(staffId: string, active: boolean): Promise<Staff> {
    return this.changeAccess((transaction) => updateStaffMember(transaction, staffId, { active }));
  }

  async resetPin(staffId: string, pin: string): Promise<Staff> {
    const credential = await createCredential(this.context.crypto, parseInput(pinSchema, pin));
    return transactAsManager(this.context, (transaction) =>
      updateStaffMember(transaction, staffId, credential),
    );
  }

  /** Replaces the recovery code. Only its hash is stored, so the result cannot be read again. */
  async issueRecoveryCode(): Promise<string> {
    const code = createRecoveryCode(this.context.crypto);
    const recoveryCredential = await createCredential(this.context.crypto, code);
    await transactAsManager(this.context, (transaction) =>
      transaction.updateBusiness({ recoveryCredential }),
    );
    return code;
  }

  /** Signs out a manager whose own change removed their access. */
  private async changeAccess(work: (transaction: Transaction) => Staff): Promise<Staff> {
    const { store } = this.context;
    const member = await transactAsManager(this.context, work);
    if (!isManagerSignedIn(store.getState())) store.setState({ session: null });
    return member;
  }
}
