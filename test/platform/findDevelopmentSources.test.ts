import { findDevelopmentSources } from '../../scripts/findDevelopmentSources';

test.each(['/dev/index.tsx', '/test/support/nodeCrypto.ts'])('reports %s in a bundle', (source) => {
  expect(findDevelopmentSources(['/src/App.tsx', source])).toEqual([source]);
});

test('accepts a package directory named dev', () => {
  expect(findDevelopmentSources(['/src/App.tsx', '/node_modules/a/dev/b.js'])).toEqual([]);
});

test('rejects a source map whose paths it cannot interpret', () => {
  expect(() => findDevelopmentSources(['../src/App.tsx'])).toThrow('unexpected format');
});
