import { createRange } from '../../src/domain/collections';
import { getDecimalCount } from '../../src/domain/money';
import type { Category, Product } from '../../src/domain/product';
import type { Timestamp } from '../../src/domain/timestamp';
import type { SeededRandom } from './SeededRandom';

export const SAMPLE_CATEGORIES: Category[] = ['Coffee', 'Bakery', 'Cold drinks', 'Lunch'].map(
  (name, sortIndex) => ({
    id: name.toLowerCase().replace(' ', '-'),
    name,
    sortIndex,
  }),
);

const MENU: [name: string, priceCents: number, categoryId: string, taxRatePct: number][] = [
  ['Espresso', 220, 'coffee', 10],
  ['Flat white', 340, 'coffee', 10],
  ['Cappuccino', 320, 'coffee', 10],
  ['Almond croissant', 320, 'bakery', 10],
  ['Cinnamon bun', 360, 'bakery', 10],
  ['Orange juice', 390, 'cold-drinks', 10],
  ['Iced tea', 330, 'cold-drinks', 21],
  ['Toastie', 650, 'lunch', 10],
  ['Soup of the day', 580, 'lunch', 10],
  ['Latte', 350, 'coffee', 10],
  ['Banana bread', 310, 'bakery', 10],
  ['Still water', 180, 'cold-drinks', 10],
  ['Filter coffee', 260, 'coffee', 10],
  ['Scone', 290, 'bakery', 10],
  ['Lemonade', 320, 'cold-drinks', 21],
  ['Greek salad', 790, 'lunch', 10],
  ['Mocha', 380, 'coffee', 10],
  ['Crème brûlée tart', 430, 'bakery', 10],
  ['Kombucha', 420, 'cold-drinks', 21],
  ['Bagel', 520, 'lunch', 10],
];

const FIRST_SKU = 1001;

/** Products beyond the café's menu are numbered variants of it. */
export function createSampleProducts(
  options: { productCount?: number; currency: string; updatedAt: Timestamp },
  random: SeededRandom,
): Product[] {
  const { productCount = MENU.length, currency, updatedAt } = options;
  const minorPerCent = 10 ** Math.max(0, getDecimalCount(currency) - 2);
  return createRange(0, Math.ceil(productCount / MENU.length))
    .flatMap((round) =>
      MENU.map(([name, priceCents, categoryId, taxRatePct], index) => ({
        id: random.createUuid(),
        name: round === 0 ? name : `${name} no. ${round + 1}`,
        priceMinor: (priceCents + (round % 20) * 10) * minorPerCent,
        isOpenPrice: false,
        sku: String(FIRST_SKU + round * MENU.length + index),
        categoryId,
        taxRatePct,
        active: true,
        updatedAt,
      })),
    )
    .slice(0, productCount);
}
