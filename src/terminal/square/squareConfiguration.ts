import { z } from 'zod';

const configurationSchema = z
  .object({
    applicationId: z.string(),
    environment: z.enum(['production', 'sandbox']),
    redirectUrl: z.url({ protocol: /^https$/, error: 'Expected an HTTPS URL' }),
    /** No terminal can pair in the sandbox, so this test device stands in for every pairing. */
    sandboxDeviceId: z.string().nullable(),
  })
  .refine(({ environment, sandboxDeviceId }) => environment === 'sandbox' || !sandboxDeviceId, {
    path: ['sandboxDeviceId'],
    error: 'Allowed only when environment is "sandbox"',
  });
export type SquareConfiguration = z.infer<typeof configurationSchema>;

export const SQUARE_BASE_URLS: Record<SquareConfiguration['environment'], string> = {
  production: 'https://connect.squareup.com',
  sandbox: 'https://connect.squareupsandbox.com',
};

/** Returns null when `applicationId` is blank. Throws when it is set and another value is invalid. */
export function parseSquareConfiguration(values: {
  applicationId: string | undefined;
  environment: string | undefined;
  redirectUrl: string | undefined;
  sandboxDeviceId?: string | undefined;
}): SquareConfiguration | null {
  const applicationId = values.applicationId?.trim();
  if (!applicationId) return null;

  const sandboxDeviceId = values.sandboxDeviceId?.trim() || null;
  const parsed = configurationSchema.safeParse({ ...values, applicationId, sandboxDeviceId });
  if (!parsed.success) {
    throw new Error(`Invalid Square configuration:\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}
