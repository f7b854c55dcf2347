import { searchCurrencies } from '../../src/domain/shopCurrencies';

function searchCodes(query: string, preferredCodes: string[] = []) {
  return searchCurrencies(query, preferredCodes).map(({ code }) => code);
}

test('lists the preferred currencies first, once each', () => {
  expect(searchCodes('', ['GBP', 'EUR', 'GBP']).slice(0, 3)).toEqual(['GBP', 'EUR', 'AED']);
});

test('finds a currency by its country', () => {
  expect(searchCodes('japan')).toEqual(['JPY']);
});

test('ranks an exact code above partial matches', () => {
  expect(searchCodes('top', ['EUR'])[0]).toBe('TOP');
  expect(searchCodes('mad')[0]).toBe('MAD');
});

test.each(['XAU', 'XXX', 'XTS', 'USN', 'CLF'])('omits %s, which is not tender', (code) => {
  expect(searchCodes('')).not.toContain(code);
});

test.each(['XAF', 'XCD', 'XOF', 'XPF'])('includes the regional currency %s', (code) => {
  expect(searchCodes('')).toContain(code);
});
