import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/src/testing/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '@roostdesk/preview', '@/testing/*'],
  message: 'Product code must not import dev/ or test utilities.',
};
const FEATURE_IMPORTS = {
  group: ['**/features/**', '**/root/**'],
  message: 'Shared code must not import a feature or the app root.',
};
// Metro does not tree-shake, so these entry points would bundle every function or icon set.
const BARREL_IMPORTS = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import the subpath to keep the bundle small.',
}));

// i18next/no-literal-string skips everything inside a call, such as map(), or inside a prop that
// holds no text, such as footer. These selectors also match there, and outside JSX.
const HAS_LETTER = '/[A-Za-zऀ-ॿ]/';
const IS_TEXT_NAME = '/(label|title|message|placeholder|hint)$/i';
const TEXT_PARENT = `:matches(${[
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${IS_TEXT_NAME}]`,
  `JSXAttribute[name.name=${IS_TEXT_NAME}] > JSXExpressionContainer`,
  `Property[key.name=${IS_TEXT_NAME}]`,
  'CallExpression[callee.name=/^show(Success|Error)Toast$/]',
].join(', ')})`;
const TEXT_BRANCH = `${TEXT_PARENT} > :matches(ConditionalExpression, LogicalExpression)`;
const LITERAL_TEXT_SYNTAX = [
  `JSXText[value=${HAS_LETTER}]`,
  ...[TEXT_PARENT, TEXT_BRANCH].flatMap((parent) => [
    `${parent} > Literal[value=${HAS_LETTER}]`,
    `${parent} > TemplateLiteral > TemplateElement[value.cooked=${HAS_LETTER}]`,
  ]),
].map((selector) => ({ selector, message: 'Move this text to src/i18n and read it with t().' }));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    '**/playwright-report/',
    'apps/api/',
    'packages/contracts/src/generated/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptConfigs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // tsc reports these without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEV_IMPORTS] }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[tT]itle', 'message', 'placeholder', 'hint'],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'subtitle', 'message'] },
        },
      ],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'apps/mobile/src/i18n/**'],
    rules: { 'no-restricted-syntax': ['error', ...LITERAL_TEXT_SYNTAX] },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'apps/mobile/src/{features,root}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [DEV_IMPORTS, FEATURE_IMPORTS] },
      ],
    },
  },
);
