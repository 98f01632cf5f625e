const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only the layers that follow it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'lib'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), ...UNSHIPPED_DIRECTORIES, 'desktop'],
  })),
  { target: ['index.ts', 'modules'], from: [...UNSHIPPED_DIRECTORIES, 'desktop'] },
  { target: 'desktop', from: [...LAYERS.slice(0, -1), ...UNSHIPPED_DIRECTORIES] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // These rules parse every imported package to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a function `style` on phones. Use an `active:` class.',
        },
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]',
          message: 'Use a colour token from lib/theme.ts.',
        },
      ],
    },
  },
  {
    files: ['lib/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'zustand'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
      ],
    },
  },
  { files: ['**/*.js', 'test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
