import type { CardDetails } from '../../src/domain/card';

type SampleCard = Omit<CardDetails, 'authCode'>;

const VISA_DEBIT: SampleCard = {
  cardBrand: 'visa',
  cardType: 'debit',
  last4: '4242',
  entryMode: 'contactless',
  applicationName: 'VISA DEBIT',
  applicationId: 'A0000000031010',
};

const MASTERCARD: SampleCard = {
  cardBrand: 'mastercard',
  cardType: 'credit',
  last4: '4444',
  entryMode: 'chip',
  applicationName: 'MASTERCARD',
  applicationId: 'A0000000041010',
};

const NO_CHIP = { applicationName: null, applicationId: null };

const SAMPLE_CARDS: SampleCard[] = [
  VISA_DEBIT,
  MASTERCARD,
  { ...VISA_DEBIT, last4: '1881', entryMode: 'wallet' },
  { ...NO_CHIP, cardBrand: 'amex', cardType: 'credit', last4: '0005', entryMode: 'swipe' },
  { ...MASTERCARD, cardType: 'debit', last4: '8210', entryMode: 'contactless' },
  { ...NO_CHIP, cardBrand: 'discover', cardType: 'credit', last4: '1117', entryMode: 'wallet' },
];

/** Index 0 is a contactless Visa debit card ending 4242 with auth code 104729. */
export function getSampleCard(index: number): CardDetails {
  const card = SAMPLE_CARDS[index % SAMPLE_CARDS.length] ?? VISA_DEBIT;
  const authCode = String(((index + 1) * 104_729) % 1_000_000).padStart(6, '0');
  return { ...card, authCode };
}
