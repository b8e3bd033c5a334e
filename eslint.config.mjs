import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import tseslint from 'typescript-eslint';

// A directory of src/ imports only itself, the directories before it and the generated API.
const layers = [
  'domain',
  'services',
  'styles',
  'api',
  'store',
  'sync',
  'hooks',
  'components',
  'screens',
  'navigation',
];

const importZones = [
  ...layers.map((layer, index) => ({
    target: `src/${layer}`,
    from: 'src',
    except: ['assets', 'api/generated', ...layers.slice(0, index + 1)],
  })),
  { target: 'src/native', from: 'src', except: ['native', 'services', 'domain'] },
  { target: 'src/*.tsx', from: 'src/native' },
  { target: ['src', 'index.js'], from: ['dev', 'e2e', 'test'] },
];

const devicePackages = [
  '@bam.tech/*',
  '@d11/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-config',
  'react-native-file-access',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
];

// tsc rejects the other APIs that Hermes lacks.
const intlClassesMissingInHermes = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig(
  {
    ignores: [
      '**/.cache',
      'android',
      'build',
      'ios',
      'playwright-report',
      'server',
      'src/api/generated',
      'test-results',
    ],
  },
  reactNativeConfig,
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
  },
  {
    plugins: { import: importPlugin },
    // import/ignore stops no-cycle from parsing React Native's Flow sources.
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      'no-void': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...intlClassesMissingInHermes.map(property => ({ object: 'Intl', property })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement:not([openingElement.name.name=/Text$/]) > JSXExpressionContainer > Literal',
          message: 'A string outside a Text component is an error on a phone, even one space.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: devicePackages,
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'AppState', 'Linking', 'Share', 'StatusBar'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  // Playwright reads a fixture's dependencies from its object pattern, which can be empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);
