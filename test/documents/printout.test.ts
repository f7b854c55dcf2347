import { formatCsvRows } from '../../src/documents/csv';
import { renderPrintoutHtml } from '../../src/documents/printoutHtml';

test('user text stays text in a printout’s HTML', () => {
  const text = '<img src=x onerror="run()">';

  const html = renderPrintoutHtml({
    title: text,
    lines: [
      { kind: 'title', text },
      { kind: 'row', label: text, value: text },
    ],
  });

  expect(html).not.toContain('<img');
});

test.each(['=SUM(A1)', '+1+1', '-1+1', '@name', '=1\n2'])(
  'the CSV cell %j does not become a formula',
  (cell) => {
    expect(formatCsvRows([[cell]])).toBe(`"'${cell}"\r\n`);
  },
);

test('a negative amount stays a number in CSV', () => {
  expect(formatCsvRows([['-2.50']])).toBe('-2.50\r\n');
});
