import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  formatCatalogueCsv,
  parseCatalogueCsv,
  type CatalogueCsvOptions,
} from '../../src/documents/catalogueCsv';

function readFixture(name: string) {
  return readFileSync(join(__dirname, 'fixtures', `${name}.csv`), 'utf8');
}

function parseText(csvText: string, options: Partial<CatalogueCsvOptions> = {}) {
  return parseCatalogueCsv(csvText, { currency: 'EUR', defaultTaxRatePct: 13, ...options });
}

function listProductValues(csvText: string) {
  return parseText(csvText).products.map((product) => [
    product.name,
    product.isOpenPrice ? 'open' : product.priceMinor,
    product.sku,
    product.categoryName,
    product.taxRatePct,
    product.active,
  ]);
}

function createRowError(rowNo: number, reasonPattern: RegExp) {
  return expect.objectContaining({ rowNo, reason: expect.stringMatching(reasonPattern) });
}

describe('a hand-made spreadsheet', () => {
  const cleanText = readFixture('spreadsheet');
  const replaceDelimiters = (delimiter: string) => cleanText.replace(/,(?! )/g, delimiter);

  test('gives one product per row', () => {
    expect(listProductValues(cleanText)).toEqual([
      ['Rye loaf', 420, '0012', 'Bread', 10, true],
      ['Jam, plum', 575, 'J-7', 'Preserves', 21, true],
      ['Crème de marrons', 800, null, 'Preserves', 5.5, true],
      ['Deck oven', 245050, '0300', null, 21, true],
    ]);
  });

  test.each([
    ['tabs', replaceDelimiters('\t')],
    ['pipes', replaceDelimiters('|')],
    ['semicolons and decimal commas', replaceDelimiters(';').replaceAll('.', ',')],
    ['upper-case headings', cleanText.replace(/.*/, (line) => line.toUpperCase())],
    ['a currency in the heading', cleanText.replace('Price', 'Price (EUR)')],
    ['currency symbols', cleanText.replace(/\d+\.\d\d/g, '€$&')],
    ['empty rows', cleanText.replaceAll('\n', '\n\n,,,,\n')],
    ['title rows', `Price list; spring, summer\n\n${cleanText}`],
    ['a byte order mark', `\uFEFF${cleanText}`],
    ['CRLF line ends', cleanText.replaceAll('\n', '\r\n')],
    ['a sep= line', `sep=;\n${replaceDelimiters(';')}`],
    ['a SKU protected as a formula', cleanText.replace('0012', '="0012"')],
  ])('gives the same products with %s', (_change, csvText) => {
    const { products, rowErrors } = parseText(csvText);

    expect({ products, rowErrors }).toEqual({
      products: parseText(cleanText).products,
      rowErrors: [],
    });
  });

  test('takes the default tax rate without a tax column', () => {
    expect(listProductValues('Name,Price\nBun,1')).toEqual([['Bun', 100, null, null, 13, true]]);
  });

  test('keeps a numeric SKU that follows a whole price', () => {
    expect(parseText('Name,Price,SKU\nBun,2,50').products).toMatchObject([
      { priceMinor: 200, sku: '50' },
    ]);
  });

  test('keeps a numeric category that follows a price in yen', () => {
    const { products } = parseText('Name,Price,Category\nBun,480,12', { currency: 'JPY' });

    expect(products).toMatchObject([{ priceMinor: 480, categoryName: '12' }]);
  });

  test('removes quotation marks that follow a space', () => {
    expect(parseText('Name, Price, SKU\nBun, "2.50", "B1"').products).toMatchObject([
      { priceMinor: 250, sku: 'B1' },
    ]);
  });

  test('joins the lines of a name', () => {
    expect(parseText('Name,Price\n"Hot\r\nbun",1').products[0]?.name).toBe('Hot bun');
  });
});

describe('exports from other tills', () => {
  test('Square gives variations, tax rates, archived items and open prices', () => {
    expect(listProductValues(readFixture('square'))).toEqual([
      ['Pretzel', 225, 'P1', 'Snacks', 7.25, true],
      ['Cider (Pint)', 500, 'C1', 'Bar', 10, true],
      ['Cider (Half)', 275, 'C2', 'Bar', 0, false],
      ['Gift wrap', 'open', null, null, 7.25, true],
    ]);
  });

  test.each(['Tax VAT (5%)', 'Impuesto - IVA (5 %)', 'Tax - VAT （5%）'])(
    '%s is a tax column',
    (heading) => {
      expect(parseText(`Name,Price,${heading}\nBun,1,Y`).products).toMatchObject([
        { taxRatePct: 5 },
      ]);
    },
  );

  test('Square items sold by measure are skipped', () => {
    expect(parseText(readFixture('square')).rowErrors).toEqual([createRowError(6, /by weight/)]);
  });

  test('Loyverse variants inherit from the first row of their handle', () => {
    expect(listProductValues(readFixture('loyverse'))).toEqual([
      ['Chai (Cup)', 290, '501', 'Tea', 9, true],
      ['Chai (Pot)', 460, '502', 'Tea', 9, false],
      ['Repair', 'open', '503', null, 23, true],
    ]);
  });

  test('Loyverse items sold by weight or with two taxes are skipped', () => {
    expect(parseText(readFixture('loyverse')).rowErrors).toEqual([
      createRowError(5, /by weight/),
      createRowError(6, /23% and 9%/),
    ]);
  });

  test('Shopify gives variants, status and untaxed products', () => {
    expect(listProductValues(readFixture('shopify'))).toEqual([
      ['Apron (S / Blue)', 2400, 'AP-S', 'Textiles', 13, false],
      ['Apron (L / Blue)', 2600, 'AP-L', 'Textiles', 13, false],
      ['Recipe book', 1550, null, null, 0, true],
    ]);
  });

  test('Shopify’s apostrophe before a numeric SKU is removed', () => {
    expect(parseText("Title,Price,SKU\nMug,5,'0012").products).toMatchObject([{ sku: '0012' }]);
  });

  test('a SKU that does begin with an apostrophe survives an export', () => {
    const products = parseText("Title,Price,SKU\nMug,5,''0012").products;

    expect(parseText(formatCatalogueCsv(products, 'EUR')).products).toMatchObject([
      { sku: "'0012" },
    ]);
  });

  test('an unlisted Shopify product is active', () => {
    expect(parseText('Title,Price,Status\nMug,5,unlisted').products).toMatchObject([
      { active: true },
    ]);
  });

  test('Shopify image rows are not reported', () => {
    expect(parseText(readFixture('shopify')).rowErrors).toEqual([]);
  });
});

describe('prices', () => {
  const parsePrice = (text: string, currency: string) =>
    parseText(`Name,Price\nBun,"${text}"`, { currency });

  test.each([
    ['0', 'EUR', 0],
    ['.5', 'EUR', 50],
    ['2,8 €', 'EUR', 280],
    ['eur 2.80', 'EUR', 280],
    ['0.500', 'EUR', 50],
    ['1.249,00', 'EUR', 124900],
    ['1,249.00', 'EUR', 124900],
    ['1\u202F249,00', 'EUR', 124900],
    ['Fr. 1’249.50', 'CHF', 124950],
    ['₹1,24,900.00', 'INR', 12490000],
    ['12,50 zł', 'PLN', 1250],
    ['¥1,200', 'JPY', 1200],
    ['￥４８０', 'JPY', 480],
    ['480.00', 'JPY', 480],
    ['1.255', 'BHD', 1255],
    ['KD 2.500', 'KWD', 2500],
  ])('%s in %s is %i minor units', (text, currency, priceMinor) => {
    expect(parsePrice(text, currency).products).toMatchObject([{ priceMinor, isOpenPrice: false }]);
  });

  test.each([
    ['1.234', 'EUR', /ambiguous/],
    ['1,234', 'EUR', /ambiguous/],
    ['1,234', 'BHD', /ambiguous/],
    ['1.234', 'JPY', /ambiguous/],
    ['2.4999', 'EUR', /too many decimals/],
    ['4.5', 'JPY', /no decimals/],
    ['-2.50', 'EUR', /negative/],
    ['(2.50)', 'EUR', /negative/],
    ['', 'EUR', /No price/],
    ['$2.50', 'EUR', /currency/],
    ['2.50 GBP', 'EUR', /currency/],
    ['1.2.3', 'EUR', /isn’t a plain number/],
    ['2 50', 'EUR', /isn’t a plain number/],
    ['1E+3', 'EUR', /isn’t a plain number/],
    ['ask', 'EUR', /isn’t a plain number/],
    ['1000000.00', 'EUR', /is over/],
  ])('"%s" in %s is skipped with its cause', (text, currency, reasonPattern) => {
    expect(parsePrice(text, currency)).toMatchObject({
      products: [],
      rowErrors: [createRowError(2, reasonPattern)],
    });
  });
});

describe('tax rates', () => {
  test.each([
    ['21 %', 21],
    ['0.5%', 0.5],
    ['8,875', 8.875],
    ['Exempt', 0],
  ])('%s is %d percent', (text, taxRatePct) => {
    expect(parseText(`Name;Price;VAT\nBun;1;${text}`).products).toMatchObject([{ taxRatePct }]);
  });
});

describe('a row that cannot be read with certainty', () => {
  test.each([
    ['a tax rate as a fraction', 'Name,Price,Tax\nBun,1,0.21', /21% or 0.21%/],
    ['a tax rate over 100', 'Name,Price,Tax\nBun,1,210', /0 to 100/],
    ['a SKU in scientific notation', 'Name,Price,SKU\nBun,1,5.01E+12', /shortened/],
    ['a name over 60 characters', `Name,Price\n${'n'.repeat(61)},1`, /60 characters/],
    ['no name', 'Name,Price\n,1', /No name/],
    ['an unknown status', 'Name,Price,Active\nBun,1,soon', /Yes or No/],
    ['an unquoted comma in a name', 'Name,Price\nJam, plum,2', /More cells/],
    ['an unquoted decimal comma', 'Name,Price,SKU\nBun,2,50,', /“2,50” is ambiguous/],
    ['an unquoted decimal comma in a short row', 'Name,Price,SKU,VAT\nBun,2,50', /ambiguous/],
    ['a price that runs into the category', 'Name,Price,Category\nOven,1,249.00', /ambiguous/],
    ['a weight flag in Spanish', 'Nombre,Precio,Vendido por peso\nJamón,24,Y', /by weight/],
    ['another currency in its column', 'Name,Price,Currency\nBun,1,USD', /currency/],
    ['another currency in the heading', 'Name,Price (£)\nBun,1', /currency/],
    ['a different price per store', 'Name,Price [A],Price [B]\nBun,1,2', /Choose one/],
    ['the label of a total', 'Name,Price\nTotal,99', /total/],
  ])('is skipped for %s', (_cause, csvText, reasonPattern) => {
    expect(parseText(csvText)).toMatchObject({
      products: [],
      rowErrors: [createRowError(2, reasonPattern)],
    });
  });

  test('is skipped when it repeats a SKU in another case', () => {
    expect(parseText('Name,Price,SKU\nBun,1,b1\nBap,2,B1')).toMatchObject({
      products: [{ name: 'Bun' }],
      rowErrors: [createRowError(3, /already on row 2/)],
    });
  });

  test('ends the import when its quotation mark is not closed', () => {
    expect(parseText('Name,Price\nBun,1\n"Bap,2\nRoll,3')).toMatchObject({
      products: [{ name: 'Bun' }],
      rowErrors: [createRowError(3, /quotation mark/)],
    });
  });

  test('is numbered as in a spreadsheet', () => {
    const { rowErrors } = parseText('Prices\n\nName,Price\n"Hot\nbun",1\n\nBap,');

    expect(rowErrors).toEqual([createRowError(6, /No price/)]);
  });
});

describe('unrecognised headings', () => {
  const csvText = 'Lista\nTuote;Hinta\nPulla;2,50';

  test('are reported', () => {
    expect(parseText(csvText)).toMatchObject({
      products: [],
      headings: ['Tuote', 'Hinta'],
      rowErrors: [createRowError(2, /No name or price column/)],
    });
  });

  test('can be assigned', () => {
    const { products } = parseText(csvText, { columnAssignment: { name: 0, price: 1 } });

    expect(products).toMatchObject([{ name: 'Pulla', priceMinor: 250 }]);
  });

  test('include a price that excludes tax', () => {
    expect(parseText('Name,Price (excl. VAT)\nBun,1').rowErrors).toEqual([
      createRowError(1, /No price column/),
    ]);
  });

  test('cannot be the first product', () => {
    const { rowErrors } = parseText('Bun,1\nBap,2', { columnAssignment: { name: 0, price: 1 } });

    expect(rowErrors).toEqual([createRowError(1, /no headings/)]);
  });
});
