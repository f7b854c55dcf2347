/** From top to bottom. A module imports only from its own row and the rows below it. */
const LAYERS = [
  ['App.tsx'],
  ['navigation', 'screens'],
  ['state'],
  ['components'],
  ['theme'],
  ['services'],
  ['documents'],
  ['storage'],
  ['terminal'],
  ['platform'],
  ['domain'],
].map((names) => names.map((name) => `./src/${name}`));

/** Zones for the `import/no-restricted-paths` rule. */
exports.layerZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point down the list in scripts/eslint/layerZones.js.',
  })),
  {
    target: ['./src/screens', './src/navigation', './src/components'],
    from: './src/storage',
    message: 'The user interface reaches storage through a service.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './e2e', './bench', './scripts'],
    message: 'The release build contains no development code.',
  },
];
