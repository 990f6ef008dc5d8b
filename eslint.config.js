const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// Lowest layer first. A directory imports only from its own layer and the layers before it.
const LAYERS = [
  ['lib/domain', 'constants'],
  ['lib/device'],
  ['lib/db', 'lib/api'],
  ['lib/sync', 'lib/auth', 'lib/i18n', 'lib/agreement'],
  ['context'],
  ['components', 'hooks'],
  ['app', 'index.ts', 'register-app.tsx'],
  ['dev', 'test', 'e2e', 'bench'],
];

const layerZones = LAYERS.map((directories, index) => ({
  target: directories,
  from: [...LAYERS.slice(index + 1).flat(), 'server'],
  // Every layer may use the generated API types in lib/api/generated.
  except: ['./generated'],
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '.dev', 'android', 'ios', 'lib/api/generated']),
  expoConfig,
  {
    files: ['*.js', 'dev/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      // The type checker reports these, without parsing every imported package again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
]);
