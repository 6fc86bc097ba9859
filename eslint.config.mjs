import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NATIVE_ADAPTERS = {
  regex: '/platform/native(/|$)',
  message: 'Only index.js imports the native adapters; use PlatformAdapters.',
};
const DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test|tools)/',
  message: 'src/ must not import dev/, test/ or tools/.',
};
const REACT = {regex: '^react(-native)?$', message: 'This layer must not depend on React.'};

const UI_LAYERS = ['screens', 'navigation', 'components', 'context', 'theme'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [NATIVE_ADAPTERS, DEVELOPMENT_CODE, ...patterns]},
      ],
    },
  };
}

function matchLayers(layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: 'Imports point down: screens → stores, services → database, imaging, domain.',
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'screenshots']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      curly: 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        global: 'readonly',
        module: 'writable',
        process: 'readonly',
        require: 'readonly',
      },
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['{src,dev,tools}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/screens/**'], [matchLayers(['database'])]),
  restrictImports(['src/components/**'], [matchLayers(['screens', 'database'])]),
  restrictImports(['src/stores/**'], [matchLayers(UI_LAYERS)]),
  restrictImports(['src/services/**'], [matchLayers([...UI_LAYERS, 'stores']), REACT]),
  restrictImports(
    ['src/{database,imaging}/**'],
    [matchLayers([...UI_LAYERS, 'stores', 'services']), REACT],
  ),
  restrictImports(
    ['src/domain/**'],
    [matchLayers([...UI_LAYERS, 'stores', 'services', 'database', 'imaging']), REACT],
  ),
);
