import { createTestShop, type TestShop } from '../support/TestShop';
import {
  createEmptyDevice,
  makeBackup,
  resealBackup,
  reviewBackup,
  splitLines,
} from './backupSupport';

let device: TestShop;
let backupText: string;
let lines: string[];

beforeAll(async () => {
  backupText = await makeBackup(await createTestShop({ saleCount: 20 }));
  lines = splitLines(backupText);
  device = await createEmptyDevice();
});

function expectRefusal(content: string | Uint8Array, message: RegExp) {
  return expect(reviewBackup(device, content)).rejects.toMatchObject({
    code: 'invalid_input',
    message: expect.stringMatching(message),
  });
}

test('the review gives the shop, the date and the counts', async () => {
  expect(await reviewBackup(device, backupText)).toMatchObject({
    business: { name: expect.stringContaining('Caf') },
    createdAt: expect.stringMatching(/^2027-01-15T10:00/),
    counts: { sale: 20, product: 20, staff: 3 },
  });
});

test('a review writes nothing', async () => {
  await reviewBackup(device, backupText);
  expect(device.platform.keyValueStore.values.size).toBe(0);
});

test.each<[string, (text: string) => string]>([
  ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['no final line end', (text) => text.trimEnd()],
  ['blank lines at the end', (text) => `${text}\n\n`],
])('a file with %s gives the same review', async (_, convert) => {
  const expectedReview = await reviewBackup(device, backupText);
  expect(await reviewBackup(device, convert(backupText))).toEqual({
    ...expectedReview,
    file: expect.anything(),
  });
});

test.each([0, 1, 2])(
  'a character split between two reads is intact at offset %i',
  async (offset) => {
    const shop = await createTestShop();
    const address = 'x'.repeat(offset) + '€'.repeat(100_000);
    await shop.database.transact((transaction) => transaction.updateBusiness({ address }));
    expect((await reviewBackup(device, await makeBackup(shop))).business.address).toBe(address);
  },
);

describe('a truncated file is refused', () => {
  test.each([40, 5_000, -5])('when cut at character %i', (index) =>
    expectRefusal(backupText.slice(0, index), /end of the file is missing/),
  );

  test('when only its last line is missing', () =>
    expectRefusal(`${lines.slice(0, -1).join('\n')}\n`, /end of the file is missing/));

  test('when empty', () => expectRefusal('', /file is empty/));
});

test.each<[string, string | Uint8Array]>([
  ['a CSV file', 'Name,Price\nCoffee,2.50\n'],
  ['another app’s JSON', '{"format":"ledger","version":1}'],
  ['a large binary file without line ends', new Uint8Array(3_000_000).fill(0xff)],
])('%s is refused as foreign', (_, content) => expectRefusal(content, /isn’t a Tillway backup/));

test('a newer version is refused before its other fields are read', () =>
  expectRefusal('{"format":"tillway-backup","version":2}\n', /newer version of Tillway/));

describe('an edited file is refused', () => {
  test('when an amount has changed', () =>
    expectRefusal(backupText.replace('"priceMinor":', '"priceMinor":1'), /contents have changed/));

  test('when a record is removed', () =>
    expectRefusal([...lines.slice(0, -2), lines.at(-1)].join('\n'), /added or removed/));

  test('with the number of a line that fails its schema', () =>
    expectRefusal(
      backupText.replace('"role":"manager"', '"role":"owner"'),
      /line 3 can’t be read/,
    ));

  test('when text follows its end', () => expectRefusal(backupText + backupText, /after its end/));
});

test.each<[string, string | RegExp, string, RegExp]>([
  [
    'a duplicate sale id',
    '"sale","record":{"id":"2"',
    '"sale","record":{"id":"1"',
    /a sale appears twice/,
  ],
  ['a duplicate staff id', '"id":"tom"', '"id":"maya"', /a staff record appears twice/],
  [
    'a duplicate receipt number',
    /"receiptNo":\d+/g,
    '"receiptNo":1',
    /receipt number 1 appears twice/,
  ],
  ['a duplicate sequence number', '"sequenceNo":1}', '"sequenceNo":0}', /same position/],
  ['a used next receipt number', /"nextReceiptNo":\d+/, '"nextReceiptNo":2', /already been used/],
  ['no manager', '"role":"manager"', '"role":"cashier"', /no manager/],
])('a file with %s is refused despite a valid checksum', async (_, pattern, replacement, message) =>
  expectRefusal(await resealBackup(backupText.replace(pattern, replacement)), message),
);
