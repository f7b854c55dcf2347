import { QUANTITY_MESSAGE } from '../../src/domain/cart';
import {
  createDiscountInput,
  discountFormSchema,
  lineFormSchema,
} from '../../src/domain/cartForms';

const NO_DISCOUNT = createDiscountInput(null);

function parseDiscount(fields: object) {
  return discountFormSchema.safeParse({ discount: { ...NO_DISCOUNT, ...fields } });
}

test.each([
  { kind: 'percent', percent: 12.5 },
  { kind: 'amount', amountMinor: 150 },
] as const)('an unedited $kind discount keeps its value', (discount) => {
  expect(parseDiscount(createDiscountInput(discount)).data).toEqual({ discount });
});

test.each([{ percentText: ' ' }, { percentText: '0' }, { kind: 'amount' }])(
  'the input %j means no discount',
  (fields) => {
    expect(parseDiscount(fields).data).toEqual({ discount: null });
  },
);

test('rejects a percentage above 100', () => {
  expect(parseDiscount({ percentText: '101' }).success).toBe(false);
});

test('ignores an invalid percentage once the kind is amount', () => {
  expect(parseDiscount({ kind: 'amount', amountMinor: 50, percentText: '101' }).success).toBe(true);
});

test.each(['', '0', '1.5', '-1', '10000'])('rejects the quantity "%s"', (quantity) => {
  const result = lineFormSchema.safeParse({ quantity, discount: NO_DISCOUNT, taxRatePct: 0 });
  expect(result.error?.issues[0]?.message).toBe(QUANTITY_MESSAGE);
});
