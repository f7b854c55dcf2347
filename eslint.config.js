const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const { hermesRestrictions } = require('./scripts/eslint/hermesRestrictions');
const { layerZones } = require('./scripts/eslint/layerZones');

const COLOUR_PATTERN =
  '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?[(]|(white|black)$)/i';

const productionSyntax = [
  ...hermesRestrictions.syntax,
  { selector: 'Identifier[name="__DEV__"]', message: 'Inject the difference from dev/ instead.' },
  {
    selector: 'BinaryExpression > Literal[value="web"]',
    message: 'src/ targets phones only. Inject the difference from dev/ instead.',
  },
];

const colourSyntax = {
  selector: `Literal[value=${COLOUR_PATTERN}], TemplateElement[value.raw=${COLOUR_PATTERN}]`,
  message: 'Use a colour token from src/theme.',
};

const oversizedPackages = [
  'lucide-react-native',
  '@expo-google-fonts/inter',
  'date-fns',
  'react-native-calendars',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import from a subpath: the package root adds every module to the bundle.',
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', 'coverage', 'test-results', '**/.expo']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/only-throw-error': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Code that runs on Hermes.
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...hermesRestrictions.globals],
      'no-restricted-properties': ['error', ...hermesRestrictions.properties],
      'no-restricted-syntax': ['error', ...hermesRestrictions.syntax],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: oversizedPackages }],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-syntax': ['error', ...productionSyntax, colourSyntax],
    },
  },
  {
    files: ['src/{theme,documents}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...productionSyntax] },
  },
]);
