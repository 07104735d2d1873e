import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const toolingImports = {
  regex: '(^|/)(dev|test|e2e|tools|benchmark)/',
  message: 'Product code must not import development or test code.',
};
const nativeImports = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'onnxruntime-*',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-pdf',
    'react-native-share',
    '**/device/native/*',
  ],
  message: 'Only src/device/ may import a native-only module. Use Device.',
};
const reactImports = {
  regex: '^(react|react-native|react-i18next)$|/(hooks|components|screens)/',
  message: 'Services must not depend on React.',
};

const missingInHermes = [
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'PluralRules'].map(property => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'toSorted' },
].map(restriction => ({ ...restriction, message: 'Hermes does not provide this.' }));

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'server/dist', 'src/types/api.generated.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  { files: ['*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['App.tsx', 'src/**', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      ...restrictImports(toolingImports, nativeImports),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'TextDecoder',
      ],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'The app does not branch on the browser preview.',
        },
      ],
    },
  },
  {
    files: ['src/services/**'],
    rules: restrictImports(toolingImports, nativeImports, reactImports),
  },
  { files: ['src/device/**', 'server/src/**'], rules: restrictImports(toolingImports) },
  // Playwright reads a fixture's dependencies from its first parameter, which may be empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);
