import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/tests/**', 'e2e/**'];

const banned = (regex, message) => ({ regex, message });
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const DEV = banned('(^@muster|\\.\\.)/dev(/|$)', 'The product never imports dev/.');
const SERVER = banned(
  '(^@muster|\\.\\.)/server(/|$)',
  'The phone and the server meet only in domain/.',
);
const MOBILE = banned(
  '(^@muster|\\.\\.)/mobile(/|$)',
  'The phone and the server meet only in domain/.',
);
const IO = banned('^(node:|pg$|axios$|react|expo|socket\\.io)', 'domain/ does no I/O.');
const MODULES = banned('(^@|\\.\\.)/modules/', 'Shared code never imports a feature module.');
const NATIVE = banned(
  '^(@rnmapbox/|@sentry/|@react-native-async-storage/|@react-native-community/|@react-native-documents/|react-native-(webrtc|incall-manager)|expo-(location|task-manager|camera|sensors|video|notifications|secure-store|file-system|image-picker|image-manipulator|document-picker|sharing|speech|keep-awake)($|/))',
  'A library with a stand-in is imported only in src/device/.',
);
const ALL_ICONS = {
  ...banned('^phosphor-react-native$', 'Use components/ui/icons.'),
  allowTypeImports: true,
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/ios/', 'mobile/android/', '**/expo-env.d.ts']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-empty-pattern': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['domain/src/**'], rules: forbid(DEV, SERVER, MOBILE, IO) },
  { files: ['server/src/**'], rules: forbid(DEV, MOBILE) },
  {
    files: ['mobile/{app,src}/**', 'mobile/index.tsx'],
    rules: forbid(DEV, SERVER, NATIVE, ALL_ICONS),
  },
  {
    files: ['mobile/src/{components,hooks,services,store,styles,utils}/**'],
    rules: forbid(DEV, SERVER, NATIVE, ALL_ICONS, MODULES),
  },
  { files: ['mobile/src/device/**'], rules: forbid(DEV, SERVER, ALL_ICONS, MODULES) },
  {
    files: ['{domain,mobile}/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
]);
