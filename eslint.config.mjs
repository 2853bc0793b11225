import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { hermesRules } from './scripts/eslint/hermes.mjs';
import { layers } from './scripts/eslint/layers.mjs';

const WIRING = ['store', 'services', 'db', 'platform', 'protocol', 'lib'];

/** What each part that ships may import, besides types, `locales` and `assets`. */
const LAYERS = {
  index: ['runtime', 'background', 'global', 'app', ...WIRING],
  background: ['runtime', ...WIRING],
  runtime: WIRING,
  app: ['components', 'hooks', 'store', 'platform', 'lib', 'global'],
  components: ['hooks', 'store', 'lib'],
  'components/ui': ['platform'],
  hooks: ['store', 'platform', 'lib'],
  store: ['services', 'db', 'lib'],
  services: ['db', 'lib', 'protocol'],
  db: ['drizzle', 'lib'],
  platform: ['lib'],
  locales: ['lib'],
  lib: [],
  protocol: [],
  server: ['protocol'],
  web: [],
};

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const UI = '{app,components,hooks}/**/*.{ts,tsx}';
const ON_DEVICE = [
  UI,
  '{store,services,db,platform,locales,lib,protocol}/**/*.{ts,tsx}',
  '{index,background,runtime}.ts',
];
const SPOKEN_PROPS = [
  '(aria-|accessibility)?[lL]abel',
  'accessibilityHint',
  'alt',
  'hint',
  'message',
  'placeholder',
  '(sub)?title',
];

export default defineConfig(
  globalIgnores(['{.cache,.expo,android,data,dist,drizzle,ios,screens,test-results}/']),
  js.configs.recommended,
  { linterOptions: { noInlineConfig: true }, rules: { eqeqeq: ['error', 'smart'] } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['public/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { tuckbird: { rules: { layers } } },
    rules: { 'tuckbird/layers': ['error', LAYERS] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'bench/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  { files: ON_DEVICE, ignores: [...TESTS, '**/*.web.*'], rules: hermesRules },
  {
    files: [UI, 'platform/**/*.tsx'],
    ignores: TESTS,
    extends: [reactHooks.configs.flat['recommended-latest']],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        ...hermesRules['no-restricted-syntax'],
        {
          selector: `JSXAttribute[name.name=/^(${SPOKEN_PROPS.join('|')})$/] > Literal[value=/[A-Za-z]/]`,
          message: 'Words that people read or hear belong in locales/.',
        },
        {
          selector:
            'JSXOpeningElement:has(> JSXAttribute[name.name="className"]) > JSXAttribute[name.name="style"] > * > ArrayExpression',
          message:
            'In a browser NativeWind adds to this array, so old classes stay. Use one object.',
        },
      ],
    },
  },
  // TanStack Virtual is one object that changes, so the browser's list opts out of the compiler.
  {
    files: ['components/ui/List/{index.web.tsx,web/useRows.ts}'],
    rules: { 'react-hooks/incompatible-library': 'off', 'react-hooks/refs': 'off' },
  },
  // Jest's module factories and fresh module registries work only through `require`.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
