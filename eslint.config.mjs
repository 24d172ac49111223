import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import playwright from 'eslint-plugin-playwright';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import tseslint from 'typescript-eslint';

const TOOLING = ['./dev', './bench', './__tests__'];
const APP_SHELL = ['./src/App.tsx', './src/navigation', './src/store'];
const featureNames = readdirSync(new URL('./src/features', import.meta.url));

/** Files in `target` must not import files in `from`. */
const importZones = [
  {
    target: ['./index.ts', './src'],
    from: [...TOOLING, './backend', './backoffice'],
  },
  {
    target: './contracts',
    from: [...TOOLING, './src', './backend', './backoffice'],
  },
  {target: './backend', from: [...TOOLING, './src', './backoffice']},
  {target: './backoffice', from: [...TOOLING, './src', './backend']},
  {target: './backoffice/src/shared', from: './backoffice/src/features'},
  {target: './dev', from: ['./bench', './__tests__']},
  {
    target: [...APP_SHELL, './src/features', './src/shared'],
    from: './src/native',
  },
  {
    target: ['./src/shared', './src/native'],
    from: [...APP_SHELL, './src/features'],
  },
  {target: './src/features', from: APP_SHELL},
  ...featureNames.map(featureName => ({
    target: [
      ...APP_SHELL,
      ...featureNames
        .filter(name => name !== featureName)
        .map(name => `./src/features/${name}`),
    ],
    from: `./src/features/${featureName}`,
    except: ['./index.ts'],
  })),
];

const colorLiteralRestriction = {
  selector:
    'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
  message: 'Use a colour token of the theme.',
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'dev/.runtime',
    'screenshots',
    'test-results',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: {
        module: 'writable',
        require: 'readonly',
        process: 'readonly',
        __dirname: 'readonly',
        URL: 'readonly',
      },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({project: './tsconfig.json'}),
      ],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {zones: importZones}],
    },
  },
  {
    files: ['index.ts', '{src,backend,backoffice,contracts}/**/*.{ts,tsx}'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-syntax': ['error', colorLiteralRestriction],
    },
  },
  {
    files: [
      'contracts/src/brandColors.ts',
      'src/shared/styles/themes.ts',
      'backoffice/src/theme/**',
    ],
    rules: {'no-restricted-syntax': 'off'},
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
      ],
    },
  },
  {
    files: ['{src,backoffice,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['__tests__/**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {'jest/expect-expect': 'error', 'jest/no-disabled-tests': 'error'},
  },
  {
    files: ['__tests__/e2e/**/*.spec.ts'],
    extends: [playwright.configs['flat/recommended']],
    rules: {'playwright/expect-expect': 'error'},
  },
);
