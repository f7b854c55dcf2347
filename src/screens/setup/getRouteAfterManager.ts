import type { Business } from '../../domain/business';

/** The recovery code is shown once, so a manager who returns to this step skips it. */
export function getRouteAfterManager(
  business: Business | null,
): 'SetupRecoveryCode' | 'LinkAccount' {
  return business?.setupStep === 'recovery_code' ? 'SetupRecoveryCode' : 'LinkAccount';
}
