const nativeOnlyImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-clipboard/clipboard',
    '@react-native-community/*',
    '@react-native-documents/viewer',
    'react-native-add-calendar-event',
    'react-native-background-fetch',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-get-random-values',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-mmkv',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-webview',
    '**/platform/native',
  ],
  message: 'Only src/platform/native uses native modules. Call useServices().',
};

const developmentImports = {
  group: ['**/dev/*', '**/test/*', '**/e2e/*', '**/scripts/*'],
  message: 'The release must build without development and test code.',
};

const iconBarrelImports = [
  'lucide-react-native',
  'lucide-react-native/icons',
].map(name => ({
  name,
  allowTypeImports: true,
  message:
    "Metro would bundle every icon. Import 'lucide-react-native/icons/<name>'.",
}));

function restrictImports(...patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: iconBarrelImports, patterns },
    ],
  };
}

const testFiles = ['*.test.{ts,tsx}'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint', 'import'],
  ignorePatterns: [
    '/android',
    '/build',
    '/ios',
    '/server',
    '/src/services/api/generated',
    '/test-results',
  ],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
  },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'no-void': ['error', { allowAsStatement: true }],
    ...restrictImports(),
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: testFiles,
      rules: restrictImports(developmentImports, nativeOnlyImports),
    },
    {
      files: ['index.js', 'src/platform/native/**'],
      excludedFiles: testFiles,
      rules: restrictImports(developmentImports),
    },
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
