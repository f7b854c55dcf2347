import { Mutex } from 'async-mutex';

import { AppError } from '../../domain/AppError';
import { LOCKOUT_DURATION_MS, MAX_FAILED_TRIES } from '../../domain/pinPolicy';
import type { Credential } from '../../domain/staff';
import { formatCount } from '../../domain/text';
import type { Unsubscribe } from '../../platform/interfaces';
import { isSecretCorrect } from '../credentials';
import { createLocalTimestamp, type ServiceContext } from '../ServiceContext';

type RateLimit = Pick<Credential, 'failedTries' | 'lockedUntil'>;

interface Lockout {
  endMonotonicMs: number;
  cancelTimer: () => void;
}

/**
 * Checks PINs and the recovery code under a rate limit. Memory is authoritative, so the limit holds
 * while writes fail; storage carries it across a restart. Both maps are keyed by salt, so replacing
 * a credential also clears its limit.
 */
export class CredentialVerifier {
  private readonly failedTriesBySalt = new Map<string, number>();
  private readonly lockoutsBySalt = new Map<string, Lockout>();
  private readonly mutex = new Mutex();

  constructor(private readonly context: ServiceContext) {}

  /** Restarts each stored lockout in full: the user can change the wall clock, so it is ignored. */
  start(): Unsubscribe {
    const { staff, business } = this.context.store.getState();
    for (const credential of [...staff, business?.recoveryCredential]) {
      if (credential?.lockedUntil) this.startLockout(credential.pinSalt);
    }
    return () => this.lockoutsBySalt.forEach(({ cancelTimer }) => cancelTimer());
  }

  getLockoutRemainingMs({ pinSalt }: Credential): number {
    const lockout = this.lockoutsBySalt.get(pinSalt);
    return lockout ? Math.max(0, lockout.endMonotonicMs - this.context.clock.getMonotonicMs()) : 0;
  }

  /** Rejects unless `secret` is correct and `credential` is not locked out. */
  verifySecret(credential: Credential, secret: string, secretName: 'PIN' | 'code'): Promise<void> {
    const { pinSalt } = credential;
    return this.mutex.runExclusive(async () => {
      if (this.lockoutsBySalt.has(pinSalt)) throw createLockoutError();
      const previousTries = this.failedTriesBySalt.get(pinSalt) ?? credential.failedTries;
      if (await isSecretCorrect(this.context.crypto, credential, secret)) {
        if (previousTries > 0 || credential.failedTries > 0) await this.clearRateLimit(pinSalt);
        return;
      }

      const failedTries = previousTries + 1;
      await this.recordFailure(pinSalt, failedTries);
      if (failedTries >= MAX_FAILED_TRIES) throw createLockoutError();
      const remainingTries = formatCount(MAX_FAILED_TRIES - failedTries, 'try', 'tries');
      throw new AppError('invalid_input', `Wrong ${secretName}. ${remainingTries} left.`);
    });
  }

  private recordFailure(salt: string, failedTries: number): Promise<void> {
    if (failedTries < MAX_FAILED_TRIES)
      return this.saveRateLimit(salt, { failedTries, lockedUntil: null });

    const { clock } = this.context;
    const lockedUntil = createLocalTimestamp(clock, clock.getEpochMs() + LOCKOUT_DURATION_MS);
    this.startLockout(salt);
    return this.saveRateLimit(salt, { failedTries, lockedUntil });
  }

  private startLockout(salt: string): void {
    const { clock } = this.context;
    this.lockoutsBySalt.set(salt, {
      endMonotonicMs: clock.getMonotonicMs() + LOCKOUT_DURATION_MS,
      cancelTimer: clock.startTimer(LOCKOUT_DURATION_MS, () => void this.clearRateLimit(salt)),
    });
  }

  private clearRateLimit(salt: string): Promise<void> {
    this.lockoutsBySalt.delete(salt);
    return this.saveRateLimit(salt, { failedTries: 0, lockedUntil: null });
  }

  private async saveRateLimit(salt: string, rateLimit: RateLimit): Promise<void> {
    this.failedTriesBySalt.set(salt, rateLimit.failedTries);
    const commit = this.context.database.transact((transaction) => {
      const { staff, business } = transaction.state;
      if (business?.recoveryCredential?.pinSalt === salt) {
        const recoveryCredential = { ...business.recoveryCredential, ...rateLimit };
        transaction.updateBusiness({ recoveryCredential });
      } else if (staff.some(({ pinSalt }) => pinSalt === salt)) {
        transaction.saveRecords({
          staff: staff.map((member) =>
            member.pinSalt === salt ? { ...member, ...rateLimit } : member,
          ),
        });
      }
    });
    // A failed write must not block sign-in. `hasWriteFailure` already reports it to the user.
    await commit.catch(() => undefined);
  }
}

function createLockoutError(): AppError {
  return new AppError('locked_out', 'Too many wrong tries. Wait a minute, then try again.');
}
