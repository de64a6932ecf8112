const TOOLING_IMPORTS = {
  group: [
    '**/dev/**',
    '**/test/**',
    '**/bench/**',
    '**/scripts/**',
    'react-native-web',
    'react-dom',
    'node:*',
  ],
  message: 'src/ must not import tooling or browser packages.',
};

const AXIOS_IMPORT = { name: 'axios', message: 'Use the injected HttpClient.' };

const REACT_AND_REDUX = ['react', 'react-*', '@react-*/**', '@reduxjs/**'];

/** Forbids `files` to import from the named directories of src/ and from `packages`. */
const restrictImports = (files, directories, packages = []) => ({
  files,
  excludedFiles: ['src/api/httpClient.ts'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [AXIOS_IMPORT],
        patterns: [
          TOOLING_IMPORTS,
          {
            group: [...directories.map(name => `**/${name}/**`), ...packages],
            message:
              'This import reverses the layer order in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const restrictProperties = (object, properties) =>
  properties.map(property => ({
    object,
    property,
    message: 'Hermes lacks this API or differs from Node.',
  }));

const ADAPTERS = ['api', 'services'];
const SCREENS = ['navigation', 'screens'];
const VIEWS = [...SCREENS, 'hooks', 'contexts', 'components'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', 'test-results'],
  rules: {
    'no-console': 'error',
    'no-duplicate-imports': 'error',
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-restricted-imports': [
          'error',
          { paths: [], patterns: [TOOLING_IMPORTS] },
        ],
        'no-restricted-globals': [
          'error',
          ...[
            'URL',
            'URLSearchParams',
            'structuredClone',
            'TextDecoder',
            'crypto',
            'Buffer',
            'process',
            'document',
            'fetch',
          ].map(name => ({
            name,
            message:
              'This global is absent, incorrect or unguarded on the phone.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...restrictProperties('Intl', [
            'PluralRules',
            'RelativeTimeFormat',
            'DisplayNames',
            'ListFormat',
            'Locale',
            'Segmenter',
          ]),
          ...restrictProperties('AbortSignal', ['timeout', 'any']),
          ...restrictProperties('Object', ['groupBy']),
          ...restrictProperties('Map', ['groupBy']),
          ...restrictProperties('Date', ['parse']),
          ...restrictProperties('StyleSheet', ['absoluteFillObject']),
          ...restrictProperties(undefined, ['toSorted', 'throwIfAborted']),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name=/^(signDisplay|notation)$/]',
            message: 'Intl.NumberFormat does not support this option on iOS.',
          },
        ],
      },
    },
    restrictImports(['src/navigation/**', 'src/App.tsx'], ADAPTERS),
    restrictImports(['src/screens/**'], [...ADAPTERS, 'navigation']),
    restrictImports(['src/hooks/**'], [...ADAPTERS, ...SCREENS]),
    restrictImports(
      ['src/components/**', 'src/contexts/**', 'src/theme/**', 'src/i18n/**'],
      [...ADAPTERS, ...SCREENS, 'hooks', 'store'],
      ['react-redux'],
    ),
    restrictImports(
      ['src/store/**'],
      [...ADAPTERS, ...VIEWS],
      ['react', 'react-native'],
    ),
    restrictImports(['src/api/**', 'src/services/**'], [...VIEWS, 'store']),
    restrictImports(
      ['src/domain/**', 'src/config/**', 'src/utils/**'],
      [...ADAPTERS, ...VIEWS, 'store'],
      REACT_AND_REDUX,
    ),
    {
      files: ['scripts/**', 'dev/*.js', 'test/**'],
      env: { node: true, es2021: true },
    },
    {
      files: ['scripts/**'],
      rules: { 'no-console': 'off' },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
