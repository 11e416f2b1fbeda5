const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const BROWSER_PACKAGES = {
  regex: '^(react-dom|react-native-web)(/|$)',
  message: 'mobile/ targets Android and iOS. Browser code belongs in dev/preview.',
};
const DEV_DIRECTORIES = {
  regex: '^\\..*/dev/|^@zanat/(preview|e2e)',
  message: 'Only tests import from a dev/ directory.',
};
const NATIVE_ADAPTERS = {
  regex: '^\\..*/native/',
  message: 'Only entry points import native/. Use the interface in dependencies.ts.',
};
const SERVER_ACCESS = {
  regex: '^\\..*/(api/client$|db/)|^(openapi-fetch|drizzle-orm)',
  allowTypeImports: true,
  message: 'Server data and local storage are reached through the hooks in data/.',
};
const QUERY_HOOKS = {
  regex: '^@tanstack/react-query$',
  importNamePattern: '^use',
  message: 'Queries and mutations are declared in data/.',
};
const DATA_AND_SCREENS = {
  regex: '^\\..*/(data|screens)/',
  allowTypeImports: true,
  message: 'Receive server data and callbacks from the screen, as props or parameters.',
};
const INPUT_OUTPUT = {
  regex: '^\\..*/(components|context|hooks|notifications|outbox|realtime|stores)/|^expo(-|$)',
  allowTypeImports: true,
  message: 'lib/ has no I/O. Pass the value in as a parameter.',
};

/** A later entry replaces an earlier one for the same file, so each lists all of its patterns. */
function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

const APP_PATTERNS = [BROWSER_PACKAGES, DEV_DIRECTORIES, NATIVE_ADAPTERS];
const SCREEN_PATTERNS = [...APP_PATTERNS, SERVER_ACCESS, QUERY_HOOKS];
const COMPONENT_PATTERNS = [...SCREEN_PATTERNS, DATA_AND_SCREENS];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'e2e/{playwright-report,test-results}/',
    'mobile/{android,ios}/',
    'mobile/src/api/schema.ts',
    'server/',
  ]),

  expoConfig,

  {
    linterOptions: { noInlineConfig: true },
    rules: { 'no-nested-ternary': 'error' },
  },

  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',

      // tsc reports the same errors, and these rules parse every imported module again.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },

  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'mobile/ has no browser branch. Hand in a stand-in from dev/preview.',
        },
      ],
    },
  },

  restrictImports(['mobile/App.tsx', 'mobile/src/**/*.{ts,tsx}'], APP_PATTERNS),
  restrictImports(['mobile/index.ts'], [BROWSER_PACKAGES, DEV_DIRECTORIES]),
  restrictImports(['mobile/src/{navigation,screens}/**/*.{ts,tsx}'], SCREEN_PATTERNS),
  restrictImports(['mobile/src/{components,hooks}/**/*.{ts,tsx}'], COMPONENT_PATTERNS),
  restrictImports(['mobile/src/lib/**/*.ts'], [...COMPONENT_PATTERNS, INPUT_OUTPUT]),

  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-restricted-imports': 'off',
    },
  },

  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not a React hook.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
