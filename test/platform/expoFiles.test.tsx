import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { expoExportFiles } from '../../src/platform/expoExportFiles';
import { expoFilePicker } from '../../src/platform/expoFilePicker';
import { expoPrinting } from '../../src/platform/expoPrinting';

// expo-file-system runs against the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

function writeCacheFile(directoryName: string, fileName: string, content: string) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(content);
  return file;
}

async function writeExport(fileName: string, chunks: string[]) {
  const writer = await expoExportFiles.createFile(fileName);
  for (const chunk of chunks) await writer.appendText(chunk);
  return new File(await writer.close());
}

function pickFileWithContent(content: string) {
  const { uri } = writeCacheFile('DocumentPicker', 'copy.csv', content);
  const assets = [{ uri, name: 'products.csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return expoFilePicker.pickFile('csv');
}

afterEach(() => expoExportFiles.deleteAll());

describe('export files', () => {
  test('joins appended chunks in order', async () => {
    const file = await writeExport('sales.csv', ['Café,', '2.50']);

    expect(await file.text()).toBe('Café,2.50');
  });

  test('replaces an earlier file with the same name', async () => {
    await writeExport('sales.csv', ['old']);

    const file = await writeExport('sales.csv', ['new']);

    expect(await file.text()).toBe('new');
  });

  test.each(['Exports', 'Print', 'DocumentPicker'])('deleteAll empties %s', async (name) => {
    const file = writeCacheFile(name, 'file', 'content');

    await expoExportFiles.deleteAll();

    expect(file.exists).toBe(false);
  });

  test('deleteAll keeps other cache files', async () => {
    const file = writeCacheFile('Fonts', 'file', 'content');

    await expoExportFiles.deleteAll();

    expect(file.exists).toBe(true);
  });
});

describe('file picker', () => {
  test('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFilePicker.pickFile('backup')).toBeNull();
  });

  test('reports the original name and the size', async () => {
    expect(await pickFileWithContent('abcdef')).toMatchObject({
      name: 'products.csv',
      sizeBytes: 6,
    });
  });

  test.each([
    [2, 3, 'cde'],
    [4, 10, 'ef'],
    [6, 10, ''],
  ])('at offset %i, reading %i bytes gives "%s"', async (offset, byteCount, expectedText) => {
    const file = await pickFileWithContent('abcdef');

    const bytes = await file!.readBytes(offset, byteCount);

    expect(Buffer.from(bytes).toString()).toBe(expectedText);
  });
});

describe('printing', () => {
  test('gives a PDF the requested name, replacing an earlier one', async () => {
    await writeExport('receipt-7.pdf', ['old']);
    const { uri } = writeCacheFile('Print', 'random.pdf', 'new');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

    const file = new File(await expoPrinting.createPdf('<p>Receipt</p>', 'receipt-7.pdf'));

    expect([file.name, await file.text()]).toEqual(['receipt-7.pdf', 'new']);
  });

  test('resolves when the user closes the print dialog', async () => {
    const cancellation = Object.assign(new Error('Incomplete'), { code: 'ERR_PRINT_INCOMPLETE' });
    jest.mocked(printAsync).mockRejectedValue(cancellation);

    await expect(expoPrinting.printHtml('<p>Receipt</p>')).resolves.toBeUndefined();
  });

  test('rejects when the print job fails', async () => {
    jest.mocked(printAsync).mockRejectedValue(new Error('No paper'));

    await expect(expoPrinting.printHtml('<p>Receipt</p>')).rejects.toThrow('No paper');
  });
});
