import { z } from 'zod';

export const cardBrandSchema = z.enum([
  'visa',
  'mastercard',
  'amex',
  'discover',
  'diners',
  'jcb',
  'unionpay',
  'interac',
  'eftpos',
  'other',
]);
export type CardBrand = z.infer<typeof cardBrandSchema>;

export const entryModeSchema = z.enum(['chip', 'swipe', 'contactless', 'wallet', 'other']);
export type EntryMode = z.infer<typeof entryModeSchema>;

/** The only card data that the app stores. */
export const cardDetailsSchema = z.object({
  cardBrand: cardBrandSchema.nullable(),
  cardType: z.enum(['credit', 'debit']).nullable(),
  last4: z.string().max(4).nullable(),
  entryMode: entryModeSchema.nullable(),
  authCode: z.string().nullable(),
  applicationName: z.string().nullable(),
  applicationId: z.string().nullable(),
});
export type CardDetails = z.infer<typeof cardDetailsSchema>;

export const NO_CARD_DETAILS: CardDetails = {
  cardBrand: null,
  cardType: null,
  last4: null,
  entryMode: null,
  authCode: null,
  applicationName: null,
  applicationId: null,
};

export const CARD_BRAND_LABELS: Record<CardBrand, string> = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  amex: 'American Express',
  discover: 'Discover',
  diners: 'Diners Club',
  jcb: 'JCB',
  unionpay: 'UnionPay',
  interac: 'Interac',
  eftpos: 'eftpos',
  other: 'Other',
};

export const ENTRY_MODE_LABELS: Record<EntryMode, string> = {
  chip: 'Chip',
  swipe: 'Swipe',
  contactless: 'Contactless',
  wallet: 'Mobile wallet',
  other: 'Other',
};

/** Example: "Visa debit •••• 4242". */
export function formatCard(
  card: Pick<CardDetails, 'cardBrand' | 'last4'> & Partial<Pick<CardDetails, 'cardType'>>,
): string {
  const brand = CARD_BRAND_LABELS[card.cardBrand ?? 'other'];
  return [brand, card.cardType, card.last4 && `•••• ${card.last4}`].filter(Boolean).join(' ');
}

/** `formatCard` with a no-break space, so that the last 4 digits wrap together with their mask. */
export function formatCardLabel(card: Parameters<typeof formatCard>[0]): string {
  return formatCard(card).replace('• ', '•\u00A0');
}
